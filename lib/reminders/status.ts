import { addMonths, countDaysBetween, type LocalDate } from "@/lib/dates/localDate";

/** In order of urgency. */
const REMINDER_STATES = ["ok", "dueSoon", "overdue"] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

const DUE_SOON_KM = 500;
export const DUE_SOON_DAYS = { service: 14, document: 30 } as const;
/** A document's progress is shown over the last year of its validity. */
const DOCUMENT_PROGRESS_DAYS = 365;
const METRES_PER_KM = 1000;

interface Urgency {
  state: ReminderState;
  /** The used share of the interval. Above 1 when overdue. */
  progress: number;
}

export interface ReminderStatus extends Urgency {
  /** The interval that is reached first. */
  decidedBy: "distance" | "date";
  /** Null without a distance interval. Negative when overdue. */
  remainingKm: number | null;
  /** Null without a time interval. */
  dueDate: LocalDate | null;
}

export interface ServiceInterval {
  everyKm: number | null;
  everyMonths: number | null;
}

/** A moment in a vehicle's life. */
export interface Milestone {
  date: LocalDate;
  odometerKm: number;
}

const NO_INTERVAL: Urgency = { state: "ok", progress: -Infinity };

function computeUrgency(remaining: number, interval: number, dueSoonMargin: number): Urgency {
  const progress = 1 - remaining / interval;
  if (remaining < 0) return { state: "overdue", progress };
  return { state: remaining <= dueSoonMargin ? "dueSoon" : "ok", progress };
}

/** Sorts the most urgent first. */
export function compareUrgency(first: Urgency, second: Urgency): number {
  return first.state === second.state
    ? second.progress - first.progress
    : REMINDER_STATES.indexOf(second.state) - REMINDER_STATES.indexOf(first.state);
}

export function computeServiceStatus(
  { everyKm, everyMonths }: ServiceInterval,
  lastDone: Milestone,
  now: Milestone,
): ReminderStatus {
  let byDistance = NO_INTERVAL;
  let remainingKm = null;
  if (everyKm !== null) {
    // Rounded to the metre, so that conversion from miles cannot move a reading past the due point.
    remainingKm =
      Math.round((lastDone.odometerKm + everyKm - now.odometerKm) * METRES_PER_KM) / METRES_PER_KM;
    byDistance = computeUrgency(remainingKm, everyKm, DUE_SOON_KM);
  }

  let byDate = NO_INTERVAL;
  let dueDate = null;
  if (everyMonths !== null) {
    dueDate = addMonths(lastDone.date, everyMonths);
    byDate = computeUrgency(
      countDaysBetween(now.date, dueDate),
      countDaysBetween(lastDone.date, dueDate),
      DUE_SOON_DAYS.service,
    );
  }

  const decidedBy = compareUrgency(byDistance, byDate) <= 0 ? "distance" : "date";
  const { state, progress } = decidedBy === "distance" ? byDistance : byDate;
  return { state, progress, decidedBy, remainingKm, dueDate };
}

export function computeExpiryStatus(expiryDate: LocalDate, today: LocalDate): ReminderStatus {
  const urgency = computeUrgency(
    countDaysBetween(today, expiryDate),
    DOCUMENT_PROGRESS_DAYS,
    DUE_SOON_DAYS.document,
  );
  return { ...urgency, decidedBy: "date", remainingKm: null, dueDate: expiryDate };
}
