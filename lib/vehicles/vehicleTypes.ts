export const VEHICLE_TYPES = ["car", "motorcycle", "scooter", "ev", "fleet", "other"] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export function isTwoWheeler(type: VehicleType): boolean {
  return type === "motorcycle" || type === "scooter";
}
