import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  lt,
  ne,
  type Placeholder,
  type SQL,
  sql,
} from "drizzle-orm";

import type { LocalDateTime } from "@/lib/dates/localDate";
import { ALL_TIME } from "@/lib/dates/period";
import type { Tank } from "@/lib/fuel/fuelTypes";
import { type ChainEntry, computeIntervals, type Interval } from "@/lib/fuel/intervals";

import { cacheQuery, type Database } from "./database";
import { HAS_USABLE_READING } from "./schema/columns";
import { fuelEntries } from "./schema/fuel";

/** The fill-ups of one tank of one vehicle. */
export interface Chain {
  vehicleId: string;
  tank: Tank;
}

interface ChainPosition extends Chain {
  date: LocalDateTime;
}

/** The entries of a chain from `firstDate` to `lastDate`, both inclusive. */
interface ChainWindow extends Chain {
  firstDate: string;
  lastDate: string;
}

const { placeholder } = sql;
const ORDER_COLUMNS = [
  fuelEntries.date,
  fuelEntries.odometerKm,
  fuelEntries.createdAt,
  fuelEntries.id,
];
export const OLDEST_FIRST = ORDER_COLUMNS.map((column) => asc(column));
export const NEWEST_FIRST = ORDER_COLUMNS.map((column) => desc(column));

export function matchChain({
  vehicleId,
  tank,
}: Chain | Record<keyof Chain, Placeholder>): SQL | undefined {
  return and(eq(fuelEntries.vehicleId, vehicleId), eq(fuelEntries.tank, tank));
}

const IS_IN_CHAIN = and(
  matchChain({ vehicleId: placeholder("vehicleId"), tank: placeholder("tank") }),
  ne(fuelEntries.id, placeholder("excludedId")),
);

const getWindowQuery = cacheQuery((database) => {
  const { id, date, odometerKm, amount, isFull, missedPrevious, needsReview } = fuelEntries;
  const stored = { storedKm: fuelEntries.intervalKm, storedAmount: fuelEntries.intervalAmount };
  return database
    .select({ id, date, odometerKm, amount, isFull, missedPrevious, needsReview, ...stored })
    .from(fuelEntries)
    .where(and(IS_IN_CHAIN, between(date, placeholder("firstDate"), placeholder("lastDate"))))
    .orderBy(...OLDEST_FIRST)
    .prepare();
});

const getFullEntryQueries = cacheQuery((database) => {
  const { date, odometerKm, isFull } = fuelEntries;
  const isOtherFullEntry = and(
    eq(isFull, true),
    HAS_USABLE_READING,
    sql`${odometerKm} is not ${placeholder("excludedKm")}`,
  );
  const prepareNearest = (isOnSide: SQL, order: SQL[]) =>
    database
      .select({ date, odometerKm })
      .from(fuelEntries)
      .where(and(IS_IN_CHAIN, isOnSide, isOtherFullEntry))
      .orderBy(...order)
      .limit(1)
      .prepare();
  return {
    before: prepareNearest(lt(date, placeholder("date")), NEWEST_FIRST),
    after: prepareNearest(gt(date, placeholder("date")), OLDEST_FIRST),
  };
});

const getIntervalUpdate = cacheQuery((database) =>
  database
    .update(fuelEntries)
    .set({
      intervalKm: sql`${placeholder("distanceKm")}`,
      intervalAmount: sql`${placeholder("amount")}`,
    })
    .where(eq(fuelEntries.id, placeholder("id")))
    .prepare(),
);

/**
 * The date beyond which no entry can share an interval with one at `position`.
 * That is the second distinct full reading, since several charges can share the first.
 */
function findWindowEdge(
  database: Database,
  position: ChainPosition,
  side: "before" | "after",
  excludedId = "",
): string {
  const findFullEntry = (excludedKm: number | null) =>
    getFullEntryQueries(database)[side].get({ ...position, excludedId, excludedKm });
  const nearest = findFullEntry(null);
  const edge = nearest && findFullEntry(nearest.odometerKm);
  return edge?.date ?? (side === "before" ? ALL_TIME.start : ALL_TIME.end);
}

/** Recomputes `window`, and stores the intervals that changed from `startDate` on. */
function storeIntervals(database: Database, window: ChainWindow, startDate: string): void {
  const entries = getWindowQuery(database).all({ ...window, excludedId: "" });
  const intervals = computeIntervals(entries);
  entries.forEach(({ id, date, storedKm, storedAmount }, index) => {
    const { distanceKm = null, amount = null } = intervals[index] ?? {};
    if (date >= startDate && (distanceKm !== storedKm || amount !== storedAmount)) {
      getIntervalUpdate(database).run({ id, distanceKm, amount });
    }
  });
}

/** Updates the stored intervals after an entry at `position` was added, changed or removed. */
export function refreshIntervals(database: Database, position: ChainPosition): void {
  const firstDate = findWindowEdge(database, position, "before");
  const lastDate = findWindowEdge(database, position, "after");
  storeIntervals(database, { ...position, firstDate, lastDate }, position.date);
}

/** Recomputes every stored interval of `chain`, after a bulk write. */
export function rebuildIntervals(database: Database, chain: Chain): void {
  storeIntervals(
    database,
    { ...chain, firstDate: ALL_TIME.start, lastDate: ALL_TIME.end },
    ALL_TIME.start,
  );
}

interface IntervalCandidate extends ChainPosition, Omit<ChainEntry, "needsReview"> {
  /** The entry being edited, which the candidate replaces. */
  id?: string;
  odometerKm: number;
}

/** The interval that `candidate` would close if it were saved. */
export function previewInterval(database: Database, candidate: IntervalCandidate): Interval | null {
  if (!candidate.isFull) return null;
  const { id: excludedId = "", date, odometerKm } = candidate;
  const firstDate = findWindowEdge(database, candidate, "before", excludedId);
  const earlierEntries = getWindowQuery(database)
    .all({ ...candidate, excludedId, firstDate, lastDate: date })
    .filter((entry) => entry.date < date || (entry.odometerKm ?? 0) <= odometerKm);
  return computeIntervals([...earlierEntries, { ...candidate, needsReview: false }]).at(-1) ?? null;
}
