import type { LocalDate } from "@/lib/dates/localDate";
import type { Translate } from "@/locales";

import type { ExpenseCategory } from "./expenseCategories";
import type { Part } from "./serviceForm";
import { getServiceTypeLabel, type ServiceType } from "./serviceTypes";

/** A service visit or an expense, as the service history lists it. */
export interface HistoryRecord {
  id: string;
  vehicleName: string;
  date: LocalDate;
  odometerKm: number | null;
  needsReview: boolean;
  /** Null for a service visit. */
  category: ExpenseCategory | null;
  types: ServiceType[];
  parts: Part[];
  costMilli: number;
  workshop: string | null;
  notes: string | null;
}

export function getHistoryRecordTitle(
  { category, types }: HistoryRecord,
  translate: Translate,
): string {
  return category
    ? translate(`expenses.categories.${category}`)
    : types.map((type) => getServiceTypeLabel(type, translate)).join(", ");
}
