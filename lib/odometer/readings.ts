import type { LocalDate, LocalDateTime } from "@/lib/dates/localDate";

export type ReadingSource = "fuel" | "manual" | "service" | "expense";

/** An odometer value from any record type. Services and expenses have no time of day. */
export interface Reading {
  source: ReadingSource;
  date: LocalDate | LocalDateTime;
  odometerKm: number;
}

/** An existing reading that a new one contradicts. */
export interface OdometerConflict {
  kind: "belowPrevious" | "aboveNext" | "duplicate";
  reading: Reading;
}

export class OdometerConflictError extends Error {
  constructor(readonly conflict: OdometerConflict) {
    const { source, date, odometerKm } = conflict.reading;
    super(`odometerKm is ${conflict.kind}: ${source} reading of ${odometerKm} km at ${date}`);
  }
}

/** A larger step from the previous reading needs the user's confirmation. */
export const MAX_UNCONFIRMED_JUMP_KM = 5000;
