import type { LocalDate } from "@/lib/dates/localDate";
import type { DeviceLocale } from "@/lib/settings/unitSettings";
import type { AmountUnit } from "@/lib/units/units";

/** Receipts do not state which gallon they mean. */
export type ReceiptUnit = AmountUnit | "gal";

/** In the receipt's own units. Null where unread. */
export interface ReceiptCosts {
  /** The cost of the fuel, without shop items. */
  total: number | null;
  amount: number | null;
  amountUnit: ReceiptUnit | null;
  /** In currency units, also when it is printed in pence or cents. */
  unitPrice: number | null;
}

export interface ReceiptFields extends ReceiptCosts {
  date: LocalDate | null;
  /** `HH:mm`. */
  time: string | null;
}

/** One printed row. `confidence` is from 0 to 1. */
export interface ReceiptRow {
  text: string;
  confidence: number;
}

export interface ReceiptContext {
  locale: Pick<DeviceLocale, "regionCode">;
  today: LocalDate;
}
