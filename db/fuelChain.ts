import { and, asc, desc, eq, gt, gte, lt, lte, ne, type SQL, sql } from "drizzle-orm";

import type { LocalDateTime } from "@/lib/dates/localDate";
import type { Tank } from "@/lib/fuel/fuelTypes";
import { type ChainEntry, computeIntervals, type Interval } from "@/lib/fuel/intervals";

import type { Database } from "./database";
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

const ORDER_COLUMNS = [
  fuelEntries.date,
  fuelEntries.odometerKm,
  fuelEntries.createdAt,
  fuelEntries.id,
];
export const OLDEST_FIRST = ORDER_COLUMNS.map((column) => asc(column));
export const NEWEST_FIRST = ORDER_COLUMNS.map((column) => desc(column));

export function matchChain({ vehicleId, tank }: Chain): SQL | undefined {
  return and(eq(fuelEntries.vehicleId, vehicleId), eq(fuelEntries.tank, tank));
}

function listChainEntries(database: Database, condition: SQL | undefined) {
  const {
    id,
    date,
    odometerKm,
    amount,
    isFull,
    missedPrevious,
    needsReview,
    intervalKm,
    intervalAmount,
  } = fuelEntries;
  return database
    .select({
      id,
      date,
      odometerKm,
      amount,
      isFull,
      missedPrevious,
      needsReview,
      intervalKm,
      intervalAmount,
    })
    .from(fuelEntries)
    .where(condition)
    .orderBy(...OLDEST_FIRST)
    .all();
}

/**
 * Limits `entries` to those on one side of `date` that can share an interval with an entry at `date`.
 * The window reaches the second distinct full reading, since several charges can share the first.
 */
function matchWindowSide(
  database: Database,
  entries: SQL | undefined,
  date: LocalDateTime,
  side: "before" | "after",
): SQL | undefined {
  const isBefore = side === "before";
  const findFullEntry = (condition?: SQL) =>
    database
      .select({ date: fuelEntries.date, odometerKm: sql<number>`${fuelEntries.odometerKm}` })
      .from(fuelEntries)
      .where(
        and(
          entries,
          (isBefore ? lt : gt)(fuelEntries.date, date),
          eq(fuelEntries.isFull, true),
          HAS_USABLE_READING,
          condition,
        ),
      )
      .orderBy(...(isBefore ? NEWEST_FIRST : OLDEST_FIRST))
      .limit(1)
      .get();

  const nearest = findFullEntry();
  const boundary = nearest && findFullEntry(ne(fuelEntries.odometerKm, nearest.odometerKm));
  return boundary && (isBefore ? gte : lte)(fuelEntries.date, boundary.date);
}

/** Recomputes the entries that match `condition`, and stores the changed intervals from `startDate` on. */
function storeIntervals(database: Database, condition: SQL | undefined, startDate = ""): void {
  const entries = listChainEntries(database, condition);
  const intervals = computeIntervals(entries);
  const update = database
    .update(fuelEntries)
    .set({
      intervalKm: sql`${sql.placeholder("intervalKm")}`,
      intervalAmount: sql`${sql.placeholder("intervalAmount")}`,
    })
    .where(eq(fuelEntries.id, sql.placeholder("id")))
    .prepare();

  entries.forEach((entry, index) => {
    const intervalKm = intervals[index]?.distanceKm ?? null;
    const intervalAmount = intervals[index]?.amount ?? null;
    const isChanged = intervalKm !== entry.intervalKm || intervalAmount !== entry.intervalAmount;
    if (isChanged && entry.date >= startDate)
      update.run({ id: entry.id, intervalKm, intervalAmount });
  });
}

/** Updates the stored intervals after an entry at `position` was added, changed or removed. */
export function refreshIntervals(database: Database, position: ChainPosition): void {
  const chain = matchChain(position);
  const window = and(
    chain,
    matchWindowSide(database, chain, position.date, "before"),
    matchWindowSide(database, chain, position.date, "after"),
  );
  storeIntervals(database, window, position.date);
}

/** Recomputes every stored interval of `chain`, after a bulk write. */
export function rebuildIntervals(database: Database, chain: Chain): void {
  storeIntervals(database, matchChain(chain));
}

export interface IntervalCandidate extends ChainPosition, Omit<ChainEntry, "needsReview"> {
  /** The entry being edited, which the candidate replaces. */
  id?: string;
  odometerKm: number;
}

/** The interval that `candidate` would close if it were saved. */
export function previewInterval(database: Database, candidate: IntervalCandidate): Interval | null {
  if (!candidate.isFull) return null;
  const { id = "", date, odometerKm } = candidate;
  const otherEntries = and(matchChain(candidate), ne(fuelEntries.id, id));
  const earlierEntries = listChainEntries(
    database,
    and(
      otherEntries,
      matchWindowSide(database, otherEntries, date, "before"),
      lte(fuelEntries.date, date),
    ),
  ).filter((entry) => entry.date < date || (entry.odometerKm ?? 0) <= odometerKm);
  return computeIntervals([...earlierEntries, { ...candidate, needsReview: false }]).at(-1) ?? null;
}
