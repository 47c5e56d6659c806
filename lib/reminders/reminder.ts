import { addDays, countDaysBetween, type LocalDate } from "@/lib/dates/localDate";
import { type DocumentType, getDocumentTitle } from "@/lib/documents/documentTypes";
import type { Localization } from "@/lib/format/localization";
import { getServiceTypeLabel, type ServiceType } from "@/lib/service/serviceTypes";
import type { Translate } from "@/locales";

import type { ReminderStatus, ServiceInterval } from "./status";

const DAYS_PER_MONTH = 30.44;
const MAX_SHOWN_DAYS = 60;
const MAX_SHOWN_MONTHS = 23;
const MAX_PREDICTED_DAYS = 3650;

interface ReminderBase {
  id: string;
  vehicleName: string | null;
  status: ReminderStatus;
}

export interface ServiceReminder extends ReminderBase, ServiceInterval {
  kind: "service";
  vehicleId: string;
  type: ServiceType;
  /** The service that the reminder counts from. Null when it counts from its own start. */
  lastServiceId: string | null;
}

/** Derived from a document's expiry; `id` is the document's. */
export interface DocumentReminder extends ReminderBase {
  kind: "document";
  vehicleId: string | null;
  type: DocumentType;
  name: string | null;
}

export type Reminder = ServiceReminder | DocumentReminder;

export function getReminderTitle(reminder: Reminder, translate: Translate): string {
  return reminder.kind === "service"
    ? getServiceTypeLabel(reminder.type, translate)
    : getDocumentTitle(reminder, translate);
}

/** Such as "every 5,000 km or 12 months". */
export function describeInterval(
  { everyKm, everyMonths }: ServiceInterval,
  { translate, formatter }: Localization,
): string {
  const distance = everyKm === null ? null : formatter.formatDistance(everyKm);
  const months =
    everyMonths === null ? null : translate("reminders.span.months", { count: everyMonths });
  return distance && months
    ? translate("reminders.everyEither", { distance, months })
    : translate("reminders.every", { span: distance ?? months });
}

function formatDaySpan(dayCount: number, translate: Translate): string {
  if (dayCount <= MAX_SHOWN_DAYS) return translate("reminders.span.days", { count: dayCount });
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount <= MAX_SHOWN_MONTHS
    ? translate("reminders.span.months", { count: monthCount })
    : translate("reminders.span.years", { count: Math.floor(monthCount / 12) });
}

/** How far the due point is, such as "400 km" or "9 days", and on which side of it the reminder is. */
export function describeRemaining(
  { decidedBy, remainingKm, dueDate }: ReminderStatus,
  today: LocalDate,
  { translate, formatter }: Localization,
): { tense: "future" | "now" | "past"; span: string } {
  const isByDate = decidedBy === "date" && dueDate !== null;
  const remaining = isByDate ? countDaysBetween(today, dueDate) : (remainingKm ?? 0);
  const span = isByDate
    ? formatDaySpan(Math.abs(remaining), translate)
    : formatter.formatDistance(Math.abs(remaining));
  if (remaining === 0) return { tense: "now", span };
  return { tense: remaining > 0 ? "future" : "past", span };
}

/** One sentence, such as "Oil change in 400 km". */
export function summarizeReminder(
  reminder: Reminder,
  today: LocalDate,
  localization: Localization,
): string {
  const { translate } = localization;
  const { tense, span } = describeRemaining(reminder.status, today, localization);
  return translate(`reminders.summary.${reminder.kind}.${tense}`, {
    span,
    title: getReminderTitle(reminder, translate),
  });
}

/** When the distance interval will be reached at `kmPerDay`. Null if unknown or after the due date. */
export function predictDueDate(
  { remainingKm, dueDate }: ReminderStatus,
  kmPerDay: number | undefined,
  today: LocalDate,
): LocalDate | null {
  if (remainingKm === null || remainingKm <= 0 || !kmPerDay) return null;
  const dayCount = Math.ceil(remainingKm / kmPerDay);
  const maxDayCount = dueDate === null ? MAX_PREDICTED_DAYS : countDaysBetween(today, dueDate);
  return dayCount < maxDayCount ? addDays(today, dayCount) : null;
}
