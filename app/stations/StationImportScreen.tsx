import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  importStations,
  removeImportedStations,
  type StationImportResult,
} from "@/commands/stationImport";
import { TaskFooter } from "@/components/ui/backup/TaskFooter";
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
  showSuccessToast,
  TextButton,
} from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { useLongTask } from "@/hooks/useLongTask";
import { useUnusedImportCount } from "@/hooks/useStations";
import type { Coordinates } from "@/lib/geo/coordinates";

function RemoveImportsButton({ onRemoved }: { onRemoved: () => void }) {
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const { requestConfirmation } = useDialog();
  const removeStations = useCommand(removeImportedStations);
  const { data: count = 0 } = useUnusedImportCount();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: translate("stations.import.removeTitle"),
      message: translate("stations.import.removeMessage"),
      confirmLabel: translate("stations.import.removeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeStations();
    onRemoved();
    showSuccessToast(translate("stations.import.removed"));
  }

  return (
    count > 0 && (
      <TextButton
        color="danger"
        label={translate("stations.import.remove", { count })}
        onPress={() => runAction(confirmRemoval)}
      />
    )
  );
}

export function StationImportScreen() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { filePicker } = useServices();
  const { runAction } = useAction();
  const task = useLongTask();
  const importFile = useCommand(importStations);
  const [result, setResult] = useState<StationImportResult | null>(null);

  async function chooseFile() {
    const file = await filePicker.pickFile();
    if (file) await task.runTask(async (control) => setResult(await importFile(file, control)));
  }

  const showOnMap = (center: Coordinates) =>
    navigation.navigate("Tabs", { screen: "Stations", params: { center } }, { pop: true });

  return (
    <Screen title={translate("stations.import.title")}>
      <ScrollContent>
        {result ? (
          <EmptyState
            size="screen"
            icon="map-marker-check-outline"
            title={translate("stations.import.added", { count: result.addedCount })}
            message={translate("stations.import.existing", { count: result.existingCount })}
          >
            {result.warning !== null && (
              <Notice tone="warning" icon="alert-outline" message={result.warning} />
            )}
          </EmptyState>
        ) : (
          <EmptyState
            icon="map-marker-multiple-outline"
            title={translate("stations.import.heading")}
            message={translate("stations.import.message")}
          >
            <ListRow
              icon="table"
              title={translate("stations.import.csvTitle")}
              subtitle={translate("stations.import.csvText")}
            />
            <ListRow
              icon="earth"
              title={translate("stations.import.geoJsonTitle")}
              subtitle={translate("stations.import.geoJsonText")}
            />
          </EmptyState>
        )}
        <RemoveImportsButton onRemoved={() => setResult(null)} />
      </ScrollContent>
      <TaskFooter
        task={task}
        progressLabel={translate("stations.import.running")}
        failureTitle={translate("stations.import.failed")}
      >
        {result ? (
          <Button
            label={translate("stations.import.show")}
            onPress={() => showOnMap(result.firstPosition)}
          />
        ) : (
          <Button
            icon="folder-open-outline"
            label={translate("stations.import.choose")}
            onPress={() => runAction(chooseFile)}
          />
        )}
      </TaskFooter>
    </Screen>
  );
}
