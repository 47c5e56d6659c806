import type { CostFieldOrder } from "./costFields";

export const SCANNABLE_FIELDS = ["date", "unitPrice", "amount", "totalMilli"] as const;
export type ScannableField = (typeof SCANNABLE_FIELDS)[number];

/** A scanned value becomes an entered one when the user confirms or edits it. */
type FieldSource = "suggested" | "scanned" | "entered";

/** Where the value of each fuel form field came from. */
export type FieldSources = Record<ScannableField, FieldSource>;

export function createFieldSources(source: FieldSource): FieldSources {
  return { date: source, unitPrice: source, amount: source, totalMilli: source };
}

export function markEntered(
  sources: FieldSources,
  fields: readonly ScannableField[],
): FieldSources {
  return { ...sources, ...Object.fromEntries(fields.map((field) => [field, "entered"])) };
}

/** The calculated cost field is never listed, whatever it held before. */
export function listFieldsBySource(
  { fieldSources, costFieldOrder }: { fieldSources: FieldSources; costFieldOrder: CostFieldOrder },
  source: FieldSource,
): ScannableField[] {
  return SCANNABLE_FIELDS.filter(
    (field) => fieldSources[field] === source && field !== costFieldOrder[2],
  );
}
