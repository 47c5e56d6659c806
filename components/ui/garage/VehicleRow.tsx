import type { ReactNode } from "react";

import { ListRow, RowValue } from "@/components/ui/primitives";
import { VehicleTile } from "@/components/ui/vehicles/VehicleLogo";
import type { GarageVehicle } from "@/db/garage";
import { useLocalization } from "@/hooks/useLocalization";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import { describeFuels, listTanks } from "@/lib/fuel/fuelTypes";
import { joinDetails } from "@/lib/text/joinDetails";

interface VehicleRowProps {
  vehicle: GarageVehicle;
  onPress: () => void;
  children?: ReactNode;
}

export function VehicleRow({ vehicle, onPress, children }: VehicleRowProps) {
  const { translate, formatter } = useLocalization();
  const { lastEfficiency } = vehicle;
  const [{ amountUnit }] = listTanks(vehicle);
  return (
    <ListRow
      leading={<VehicleTile vehicle={vehicle} />}
      title={vehicle.name}
      subtitle={joinDetails(
        formatter.formatDistance(vehicle.odometerKm),
        describeFuels(vehicle, translate),
      )}
      trailing={
        <RowValue
          value={lastEfficiency ? formatter.formatEfficiencyValue(lastEfficiency) : NO_VALUE}
          unit={formatter.formatEfficiencyUnit(lastEfficiency ?? { amountUnit, isEstimate: false })}
        />
      }
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
