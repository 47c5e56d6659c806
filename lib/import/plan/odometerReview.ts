import { getDatePart } from "@/lib/dates/localDate";
import { MAX_UNCONFIRMED_JUMP_KM } from "@/lib/odometer/readings";

import { groupItems } from "../collections";
import type { Problem, ProblemCause } from "../problems";
import { type ComparableRecord, compareByPosition, type ImportRecord } from "../records";
import { findOrderedSubsequence } from "./orderedSubsequence";

interface Reading {
  record: ComparableRecord;
  isStored: boolean;
  date: string;
  odometerKm: number;
}

function listReadings(records: readonly ComparableRecord[], isStored: boolean): Reading[] {
  return records.flatMap((record) => {
    const { date, odometerKm, needsReview } = record;
    return odometerKm === null || needsReview ? [] : { record, isStored, date, odometerKm };
  });
}

/** Sorts by time. A reading without a time goes where its odometer fits among those of its day. */
function sortReadings(readings: Reading[]): Reading[] {
  const hasTime = ({ date }: Reading) => date.includes("T");
  const timedReadings = readings.filter(hasTime).sort(compareByPosition);
  if (timedReadings.length === readings.length) return timedReadings;

  const timedReadingsByDay = groupItems(timedReadings, ({ date }) => getDatePart(date));
  const untimedReadings = readings
    .filter((reading) => !hasTime(reading))
    .map((reading) => {
      const previous = timedReadingsByDay
        .get(reading.date)
        ?.findLast(({ odometerKm }) => odometerKm <= reading.odometerKm);
      return { ...reading, date: previous?.date ?? reading.date };
    });
  return [...timedReadings, ...untimedReadings].sort(compareByPosition);
}

/** The imported readings of `sequence` that lie between the stored ones before and after them. */
function listWithinStoredBounds(sequence: Reading[]): Reading[] {
  let minKm = 0;
  let maxKm = Infinity;
  return sequence
    .filter(({ isStored, odometerKm }) => {
      if (isStored) minKm = Math.max(minKm, odometerKm);
      return isStored || odometerKm >= minKm;
    })
    .reverse()
    .filter(({ isStored, odometerKm }) => {
      if (isStored) maxKm = Math.min(maxKm, odometerKm);
      return !isStored && odometerKm <= maxKm;
    })
    .reverse();
}

/** The most imported records whose readings are in order. Among equals, fill-ups are kept. */
function findOrderedRecords(readings: Reading[]): Set<ComparableRecord> {
  const candidates = listWithinStoredBounds(sortReadings(readings)).map(
    ({ record, odometerKm }) => ({
      record,
      value: odometerKm,
      weight: readings.length + (record.kind === "fuel" ? 1 : 0),
    }),
  );
  return new Set(findOrderedSubsequence(candidates).map(({ record }) => record));
}

/** Other apps write 0 for a missing odometer. It is a reading only once, on a nearly new vehicle. */
function isZeroReading(readings: Reading[]): boolean {
  const lowReadings = readings.filter(({ odometerKm }) => odometerKm <= MAX_UNCONFIRMED_JUMP_KM);
  const zeroCount = lowReadings.filter(({ odometerKm }) => odometerKm === 0).length;
  return zeroCount === 1 && (lowReadings.length > 1 || readings.length === 1);
}

/**
 * Sets `needsReview` on the fewest of `records` that leaves the vehicle's readings as
 * db/odometerCheck.ts requires. `storedRecords` are never marked. `records` are oldest first.
 */
export function markForReview(
  records: readonly ImportRecord[],
  storedRecords: readonly ComparableRecord[],
) {
  const storedReadings = listReadings(storedRecords, true);
  const fileReadings = listReadings(records, false);
  const keepsZero = isZeroReading(fileReadings);
  const isMissing = (odometerKm: number | null) =>
    odometerKm === null || (odometerKm === 0 && !keepsZero);
  const orderedRecords = findOrderedRecords([
    ...storedReadings,
    ...fileReadings.filter(({ odometerKm }) => !isMissing(odometerKm)),
  ]);
  const getTankKey = ({ tank, odometerKm }: ComparableRecord) =>
    `${tank}|${odometerKm?.toFixed(3)}`;
  const usedTankKeys = new Set(storedReadings.map(({ record }) => getTankKey(record)));

  function findReviewCause(record: ImportRecord): ProblemCause | null {
    if (isMissing(record.odometerKm)) return record.kind === "fuel" ? "missingOdometer" : null;
    if (!orderedRecords.has(record)) return "unorderedOdometer";
    if (record.kind !== "fuel" || record.tank === "electric") return null;
    const tankKey = getTankKey(record);
    if (usedTankKeys.has(tankKey)) return "repeatedOdometer";
    usedTankKeys.add(tankKey);
    return null;
  }

  const problems: Problem[] = [];
  const markedRecords = records.map((record) => {
    const cause = findReviewCause(record);
    if (cause === null) return record;
    problems.push({ line: record.line, cause });
    return {
      ...record,
      needsReview: true,
      odometerKm: cause === "missingOdometer" ? null : record.odometerKm,
    };
  });
  return { records: markedRecords, problems };
}
