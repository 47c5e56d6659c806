import { useNavigation } from "@react-navigation/native";

import { retainStation } from "@/commands/stations";
import { IconCard, Row } from "@/components/ui/primitives";
import type { Vehicle } from "@/db/schema/vehicles";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehiclesByUse } from "@/hooks/useStations";
import { type DispensedFuel, findTank, listTanks } from "@/lib/fuel/fuelTypes";
import { getStationName, mayFillTank, type Station } from "@/lib/stations/station";

import { getFuelIcon } from "./icons";

interface StationActionsProps {
  station: Station;
  fuelType: DispensedFuel;
}

/** The first of `vehicles` that takes `fuelType`, else the first that takes another fuel of `station`. */
function findFillUpTarget(
  vehicles: readonly Vehicle[],
  { station, fuelType }: StationActionsProps,
) {
  const vehicle = vehicles.find((candidate) => findTank(candidate, fuelType));
  if (vehicle) return { vehicleId: vehicle.id, fuelType };
  return vehicles.flatMap((candidate) =>
    listTanks(candidate)
      .filter(({ tank }) => mayFillTank(station, tank))
      .map(({ defaultFuel }) => ({ vehicleId: candidate.id, fuelType: defaultFuel })),
  )[0];
}

/** A fill-up is offered only when one of the user's vehicles can fill up at `station`. */
export function StationActions({ station, fuelType }: StationActionsProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const storeStation = useCommand(retainStation);
  const { data: vehicles = [] } = useVehiclesByUse();
  const target = findFillUpTarget(vehicles, { station, fuelType });
  const name = getStationName(translate, station);
  const { latitude, longitude } = station;

  return (
    <Row gap="sm" align="stretch">
      {target && (
        <IconCard
          icon={getFuelIcon(target.fuelType)}
          label={translate("stations.detail.logFillUp", { context: target.fuelType })}
          onPress={() =>
            runAction(async () => {
              await storeStation(station);
              navigation.navigate("FuelForm", {
                ...target,
                station: { stationId: station.id, stationName: name },
              });
            })
          }
        />
      )}
      <IconCard
        icon="navigation-variant-outline"
        label={translate("stations.detail.startTrip")}
        onPress={() =>
          navigation.navigate("TripRecorder", { destination: { name, latitude, longitude } })
        }
      />
    </Row>
  );
}
