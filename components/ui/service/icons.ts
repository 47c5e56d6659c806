import type { IconName } from "@/constants/icons";
import type { ExpenseCategory } from "@/lib/service/expenseCategories";
import {
  type BuiltInServiceType,
  isBuiltInServiceType,
  type ServiceType,
} from "@/lib/service/serviceTypes";

const SERVICE_TYPE_ICONS: Record<BuiltInServiceType, IconName> = {
  oilChange: "oil",
  tireRotation: "tire",
  brakeCheck: "car-brake-alert",
  batteryInspection: "car-battery",
  chain: "link-variant",
  generalService: "car-wrench",
  oilFilter: "filter-outline",
  airFilter: "air-filter",
  cabinFilter: "fan",
  fuelFilter: "filter-outline",
  tires: "tire",
  wheelAlignment: "steering",
  brakeFluid: "car-brake-fluid-level",
  coolant: "coolant-temperature",
  sparkPlugs: "flash-outline",
  transmission: "car-shift-pattern",
  belt: "cog-sync-outline",
  wipers: "wiper",
  inspection: "clipboard-check-outline",
  repair: "hammer-wrench",
};

export function getServiceTypeIcon(type: ServiceType = ""): IconName {
  return isBuiltInServiceType(type) ? SERVICE_TYPE_ICONS[type] : "wrench-outline";
}

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  insurance: "shield-car",
  tax: "bank-outline",
  toll: "boom-gate-outline",
  parking: "parking",
  wash: "car-wash",
  fine: "alert-octagon-outline",
  other: "receipt-text-outline",
};
