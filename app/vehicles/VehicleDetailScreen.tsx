import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import { FuelTab } from "@/app/fuel/FuelTab";
import { Chip, ChipRow, IconButton, QueryScreen, Screen } from "@/components/ui/primitives";
import { VehicleHero } from "@/components/ui/vehicles/VehicleHero";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehicleSummary } from "@/hooks/useVehicles";

export function VehicleDetailScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const navigation = useNavigation();
  const { translate } = useLocalization();

  return (
    <QueryScreen title={translate("vehicles.label")} query={useVehicleSummary(vehicleId)}>
      {(summary) => (
        <Screen
          title={summary.vehicle.name}
          actions={
            <IconButton
              icon="pencil-outline"
              label={translate("vehicles.edit")}
              onPress={() => navigation.navigate("VehicleForm", { vehicleId })}
            />
          }
        >
          <FuelTab
            summary={summary}
            header={
              <>
                <VehicleHero summary={summary} />
                <ChipRow scrolls>
                  <Chip
                    icon="counter"
                    label={translate("odometer.form.title")}
                    onPress={() => navigation.navigate("OdometerForm", { vehicleId })}
                  />
                </ChipRow>
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
