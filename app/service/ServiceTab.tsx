import { useNavigation } from "@react-navigation/native";

import type { VehicleTabProps } from "@/app/vehicles/vehicleTab";
import { Button, Chip, Row, ScreenFooter } from "@/components/ui/primitives";
import { HistoryList } from "@/components/ui/service/HistoryList";
import { useLocalization } from "@/hooks/useLocalization";

export function ServiceTab({ summary, header }: VehicleTabProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const vehicleId = summary.vehicle.id;
  return (
    <>
      <HistoryList
        vehicleId={vehicleId}
        header={header}
        extraChip={
          <Chip
            icon="garage-variant"
            label={translate("vehicles.all")}
            onPress={() => navigation.navigate("ServiceHistory")}
          />
        }
      />
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            label={translate("expenses.add")}
            onPress={() => navigation.navigate("ExpenseForm", { vehicleId })}
            style={{ flex: 1 }}
          />
          <Button
            label={translate("service.add")}
            onPress={() => navigation.navigate("ServiceForm", { vehicleId })}
            style={{ flex: 1 }}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
