import { and, eq, gte, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { LocalMonth } from "@/lib/dates/localDate";
import type { Period } from "@/lib/dates/period";

/** The records that a figure covers. A null `vehicleId` means all vehicles. */
export interface Scope {
  vehicleId: string | null;
  period: Period;
}

/** No condition when `vehicleId` is null. */
export function matchVehicle(column: SQLiteColumn, vehicleId: string | null): SQL | undefined {
  return vehicleId === null ? undefined : eq(column, vehicleId);
}

/** True when `column` contains `text` in any letter case. LIKE would ignore case only in ASCII. */
export function matchText(column: SQLiteColumn, text: string): SQL {
  const characterPatterns = [...text].map((character) => {
    const cases = character.toLowerCase() + character.toUpperCase();
    return "]^".includes(character) ? character : `[${cases}]`;
  });
  return sql`${column} glob ${`*${characterPatterns.join("")}*`}`;
}

export function matchScope(
  table: { vehicleId: SQLiteColumn; date: SQLiteColumn },
  { vehicleId, period }: Scope,
): SQL | undefined {
  return and(
    matchVehicle(table.vehicleId, vehicleId),
    gte(table.date, period.start),
    lt(table.date, period.end),
  );
}

export function selectMonth(dateColumn: SQLiteColumn): SQL<LocalMonth> {
  return sql<LocalMonth>`substr(${dateColumn}, 1, 7)`;
}

/** The sum of `expression`, and zero for no rows. */
export function selectTotal(expression: SQLWrapper): SQL<number> {
  return sql<number>`total(${expression})`;
}
