import type { IconName } from "@/constants/icons";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";

export function getFuelIcon(fuelType: DispensedFuel): IconName {
  return fuelType === "electric" ? "ev-station" : "gas-station";
}
