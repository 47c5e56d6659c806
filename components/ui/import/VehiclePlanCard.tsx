import { useState } from "react";
import { StyleSheet } from "react-native";

import type { VehicleChoice, VehiclePlan } from "@/commands/importPreview";
import {
  ListRow,
  OptionSheet,
  Row,
  Text,
  TextButton,
  TextPromptSheet,
} from "@/components/ui/primitives";
import { VehicleTile } from "@/components/ui/vehicles/VehicleLogo";
import { spacing } from "@/constants/theme";
import type { Vehicle } from "@/db/schema/vehicles";
import { useLocalization } from "@/hooks/useLocalization";
import { describeFuels } from "@/lib/fuel/fuelTypes";
import { summarizeKinds } from "@/lib/import/records";
import { joinDetails } from "@/lib/text/joinDetails";

interface VehiclePlanCardProps {
  plan: VehiclePlan;
  /** The existing vehicles that can receive these records. */
  candidates: Vehicle[];
  onChange: (choice: VehicleChoice) => void;
}

/** A vehicle of the file, and where its records go. */
export function VehiclePlanCard({ plan, candidates, onChange }: VehiclePlanCardProps) {
  const { translate } = useLocalization();
  const [openSheet, setOpenSheet] = useState<"target" | "name" | null>(null);
  const { vehicle, targetId, sourceName, records } = plan;
  const { name } = vehicle;
  const closeSheet = () => setOpenSheet(null);
  const contents = joinDetails(
    ...summarizeKinds(records).map(({ kind, count }) =>
      translate(`csvImport.preview.${kind}`, { count }),
    ),
    sourceName !== "" &&
      sourceName !== name &&
      translate("csvImport.vehicle.sourceName", { name: sourceName }),
  );

  return (
    <>
      <ListRow
        leading={<VehicleTile vehicle={vehicle} />}
        title={name}
        subtitle={joinDetails(
          translate(`csvImport.vehicle.${targetId === null ? "new" : "existing"}`),
          describeFuels(vehicle, translate),
        )}
      >
        {contents !== "" && <Text>{contents}</Text>}
        <Row wraps gap="lg" style={styles.actions}>
          {candidates.length > 0 && (
            <TextButton
              icon="swap-horizontal"
              label={translate("csvImport.vehicle.change")}
              aria-label={translate("csvImport.vehicle.changeLabel", { name })}
              onPress={() => setOpenSheet("target")}
            />
          )}
          {targetId === null && (
            <TextButton
              icon="pencil-outline"
              label={translate("csvImport.vehicle.rename")}
              aria-label={translate("csvImport.vehicle.renameLabel", { name })}
              onPress={() => setOpenSheet("name")}
            />
          )}
        </Row>
      </ListRow>
      {openSheet === "target" && (
        <OptionSheet
          label={translate("csvImport.vehicle.target")}
          options={[
            { value: null, label: translate("csvImport.vehicle.new"), icon: "plus" },
            ...candidates.map((candidate) => ({
              value: candidate.id,
              label: candidate.name,
              detail: describeFuels(candidate, translate),
              leading: <VehicleTile vehicle={candidate} />,
            })),
          ]}
          value={targetId}
          onChange={(id) => onChange({ targetId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "name" && (
        <TextPromptSheet
          title={translate("csvImport.vehicle.rename")}
          fieldLabel={translate("csvImport.vehicle.name")}
          submitLabel={translate("csvImport.vehicle.saveName")}
          emptyMessage={translate("csvImport.vehicle.nameRequired")}
          initialText={name}
          onSubmit={(text) => onChange({ name: text })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already pad them.
  actions: { marginVertical: -spacing.sm },
});
