export const REPORT_TYPES = ["expense", "health"] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** About 200 pages. A phone's print engine lays out the whole document in memory. */
export const MAX_REPORT_ITEM_COUNT = 5000;

/** The number of rows that a report of `type` lists. */
export function countReportItems(
  type: ReportType,
  counts: Record<"fuelEntries" | "services" | "expenses", number>,
): number {
  return type === "health"
    ? counts.services
    : counts.fuelEntries + counts.services + counts.expenses;
}
