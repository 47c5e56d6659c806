import { getDatePart } from "@/lib/dates/localDate";

import { groupItems } from "../collections";
import type { Problem } from "../problems";
import type { ComparableRecord, FillUp } from "../records";

/** Rounds off the noise of a unit conversion. */
const toThousandths = (value = 0) => Math.round(value * 1000);

/** A tank is filled once at one odometer. Charges, and rows without an odometer, need the time too. */
function getFillUpKey({ tank, date, odometerKm, amount }: ComparableRecord): string {
  return !odometerKm || tank === "electric"
    ? `${tank}|${date}|${toThousandths(odometerKm ?? 0)}|${toThousandths(amount)}`
    : `${tank}|${getDatePart(date)}|${toThousandths(odometerKm)}`;
}

/** Leaves the odometer out, so that a record still matches after the user has corrected it. */
function getCostKey({ kind, date, totalMilli, amount, category }: ComparableRecord): string {
  return `${kind}|${date}|${totalMilli}|${toThousandths(amount)}|${category}`;
}

function getReadingKey(record: ComparableRecord): string {
  return record.kind === "fuel"
    ? getFillUpKey(record)
    : `${getCostKey(record)}|${toThousandths(record.odometerKm ?? 0)}`;
}

/** Keeps the first of the fill-ups that one file repeats. */
export function removeRepeatedFillUps(fillUps: readonly FillUp[]) {
  const firstFillUps = new Map<string, FillUp>();
  const problems: Problem[] = [];
  for (const fillUp of fillUps) {
    const key = `${getFillUpKey(fillUp)}|${toThousandths(fillUp.amount)}`;
    const first = firstFillUps.get(key);
    if (first)
      problems.push({ line: fillUp.line, cause: "repeatedFillUp", value: String(first.line) });
    else firstFillUps.set(key, fillUp);
  }
  return { fillUps: [...firstFillUps.values()], problems };
}

/** Removes the `records` that are in `storedRecords`. Each stored record accounts for only one. */
export function removeStoredRecords<Item extends ComparableRecord>(
  records: Item[],
  storedRecords: readonly ComparableRecord[],
): Item[] {
  let newRecords = records;
  let unmatchedRecords = storedRecords;
  for (const getKey of [getReadingKey, getCostKey]) {
    if (unmatchedRecords.length === 0) break;
    const groups = groupItems(unmatchedRecords, getKey);
    newRecords = newRecords.filter((record) => groups.get(getKey(record))?.pop() === undefined);
    unmatchedRecords = [...groups.values()].flat();
  }
  return newRecords;
}
