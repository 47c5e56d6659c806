import type { LocalDate, LocalDateTime } from "@/lib/dates/localDate";
import type { DispensedFuel, Tank } from "@/lib/fuel/fuelTypes";
import type { ExpenseCategory } from "@/lib/service/expenseCategories";
import type { Part } from "@/lib/service/serviceForm";
import type { ServiceType } from "@/lib/service/serviceTypes";
import type { AmountUnit, VolumeUnit } from "@/lib/units/units";

import { groupItems } from "./collections";

interface RecordBase {
  line: number;
  /** Empty when the row names no vehicle. */
  vehicleName: string;
  vehicleModel: string;
  /** A LocalDateTime for a fill-up. */
  date: LocalDate | LocalDateTime;
  odometerKm: number | null;
  needsReview: boolean;
  totalMilli: number;
  notes: string | null;
}

/** A fill-up as the file states it: `amount` and `unitPrice` are in `unit`. */
export interface FileFillUp extends RecordBase {
  kind: "fuel";
  fuelType: DispensedFuel | null;
  amount: number;
  unit: VolumeUnit | AmountUnit;
  unitPrice: number;
  isFull: boolean;
  missedPrevious: boolean;
  /** The trip meter's distance since the previous fill-up. */
  tripKm: number | null;
  stationName: string | null;
  paymentMethod: string | null;
}

/** A fill-up of a known tank: `amount` and `unitPrice` are in the stored unit of that tank. */
export interface FillUp extends Omit<FileFillUp, "unit"> {
  fuelType: DispensedFuel;
  tank: Tank;
}

export interface Service extends RecordBase {
  kind: "service";
  types: ServiceType[];
  /** Labor is the rest of `totalMilli`. */
  parts: Part[];
  workshop: string | null;
}

export interface Expense extends RecordBase {
  kind: "expense";
  category: ExpenseCategory;
}

export type FileRecord = FileFillUp | Service | Expense;
export type ImportRecord = FillUp | Service | Expense;

/** The fields by which an imported record is compared with one in the database. */
export interface ComparableRecord extends Pick<
  RecordBase,
  "date" | "odometerKm" | "needsReview" | "totalMilli"
> {
  kind: ImportRecord["kind"] | "manual";
  tank?: Tank;
  amount?: number;
  category?: ExpenseCategory;
}

/** Oldest first, then by odometer. */
export function compareByPosition(
  first: Pick<RecordBase, "date" | "odometerKm">,
  second: Pick<RecordBase, "date" | "odometerKm">,
): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return (first.odometerKm ?? -1) - (second.odometerKm ?? -1);
}

/** The fill-ups of each tank among `records`, in the order given. */
export function listChains(records: readonly ImportRecord[]): FillUp[][] {
  const fillUps = records.filter((record) => record.kind === "fuel");
  return [...groupItems(fillUps, ({ tank }) => tank).values()];
}

export function sumTotalMilli(records: readonly Pick<RecordBase, "totalMilli">[]): number {
  return records.reduce((sum, { totalMilli }) => sum + totalMilli, 0);
}

/** The count and total of each kind of record that `records` has. */
export function summarizeKinds(records: readonly ImportRecord[]) {
  const groups = groupItems(records, ({ kind }) => kind);
  return (["fuel", "service", "expense"] as const).flatMap((kind) => {
    const group = groups.get(kind);
    return group ? { kind, count: group.length, totalMilli: sumTotalMilli(group) } : [];
  });
}
