import { Icon, IconTile } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import type { ColorRole } from "@/constants/theme";
import type { Vehicle } from "@/db/schema/vehicles";
import type { VehicleType } from "@/lib/vehicles/vehicleTypes";

import { MakeLogo } from "./MakeLogo";

export const VEHICLE_TYPE_ICONS: Record<VehicleType, IconName> = {
  car: "car-side",
  motorcycle: "motorbike",
  scooter: "moped",
  ev: "car-electric",
  fleet: "truck",
  other: "tractor-variant",
};

interface VehicleLogoProps {
  vehicle: Pick<Vehicle, "make" | "type">;
  size: number;
  color?: ColorRole;
}

/** The logo of the vehicle's make, or the icon of its type. */
export function VehicleLogo({ vehicle, ...props }: VehicleLogoProps) {
  return vehicle.make ? (
    <MakeLogo make={vehicle.make} {...props} />
  ) : (
    <Icon name={VEHICLE_TYPE_ICONS[vehicle.type]} {...props} />
  );
}

export function VehicleTile({ vehicle }: Pick<VehicleLogoProps, "vehicle">) {
  return (
    <IconTile>
      <VehicleLogo vehicle={vehicle} size={30} />
    </IconTile>
  );
}
