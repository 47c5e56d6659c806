import { useNavigation } from "@react-navigation/native";

import { RoomBanner } from "@/components/ui/intercom/RoomBanner";
import { Button, EmptyState, ScrollContent, TextButton } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";

import { VaultRow } from "./VaultRow";

export function EmptyGarage() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { distanceUnit } = useSettings();
  return (
    <ScrollContent>
      <RoomBanner />
      <EmptyState
        size="screen"
        icon="car-side"
        title={translate("garage.empty.title")}
        message={translate(`garage.empty.message_${distanceUnit}`)}
      >
        <Button
          label={translate("vehicles.add")}
          onPress={() => navigation.navigate("VehicleForm", {})}
        />
        <Button
          variant="secondary"
          label={translate("csvImport.entry.title")}
          onPress={() => navigation.navigate("Import")}
        />
        <TextButton
          label={translate("backup.restore.title")}
          onPress={() => navigation.navigate("Restore")}
        />
      </EmptyState>
      <VaultRow />
    </ScrollContent>
  );
}
