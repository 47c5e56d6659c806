import { useNavigation } from "@react-navigation/native";

import { IconCard, Row } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";

/** Opens the everyday forms with `vehicleId` preselected. */
export function Shortcuts({ vehicleId }: { vehicleId: string }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <Row gap="sm" align="stretch">
      <IconCard
        icon="gas-station"
        label={translate("garage.shortcuts.fuel")}
        onPress={() => navigation.navigate("FuelForm", { vehicleId })}
      />
      <IconCard
        icon="wrench-outline"
        label={translate("garage.shortcuts.service")}
        onPress={() => navigation.navigate("ServiceForm", { vehicleId })}
      />
      <IconCard
        icon="receipt-text-outline"
        label={translate("garage.shortcuts.expense")}
        onPress={() => navigation.navigate("ExpenseForm", { vehicleId })}
      />
      <IconCard
        icon="shield-lock-outline"
        label={translate("documents.vault")}
        onPress={() => navigation.navigate("Vault")}
      />
    </Row>
  );
}
