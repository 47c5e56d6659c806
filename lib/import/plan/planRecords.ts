import type { FuelSystem } from "@/lib/fuel/fuelTypes";

import type { Problem } from "../problems";
import {
  type ComparableRecord,
  compareByPosition,
  type FileRecord,
  type ImportRecord,
} from "../records";
import { removeRepeatedFillUps, removeStoredRecords } from "./duplicates";
import { markForReview } from "./odometerReview";
import { findSuspectedGaps } from "./suspectedGaps";
import { assignTanks } from "./tanks";

interface PlanTarget {
  vehicle: FuelSystem & { name: string };
  storedRecords: readonly ComparableRecord[];
  /** Sets `missedPrevious` on the fill-ups that probably follow an unlogged one. */
  marksSuspectedGaps: boolean;
}

/** The records, oldest first, that importing `fileRecords` adds to a vehicle. */
export function planRecords(
  fileRecords: readonly FileRecord[],
  { vehicle, storedRecords, marksSuspectedGaps }: PlanTarget,
): { records: ImportRecord[]; problems: Problem[] } {
  const assigned = assignTanks(
    fileRecords.filter((record) => record.kind === "fuel"),
    vehicle,
  );
  const distinct = removeRepeatedFillUps(assigned.fillUps);
  const candidates = [
    ...distinct.fillUps,
    ...fileRecords.filter((record) => record.kind !== "fuel"),
  ];
  const newRecords = removeStoredRecords(candidates, storedRecords).sort(compareByPosition);
  const reviewed = markForReview(newRecords, storedRecords);
  const gaps = new Set<ImportRecord>(findSuspectedGaps(reviewed.records));

  const problems = [...assigned.problems, ...distinct.problems, ...reviewed.problems];
  for (const { line } of gaps) problems.push({ line, cause: "suspectedGap" });
  const count = candidates.length - newRecords.length;
  if (count > 0) problems.push({ line: null, cause: "alreadyStored", value: vehicle.name, count });

  const records = reviewed.records.map((record) =>
    marksSuspectedGaps && gaps.has(record) ? { ...record, missedPrevious: true } : record,
  );
  return { records, problems };
}
