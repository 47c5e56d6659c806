import { and, eq, isNotNull, type SQL, sql } from "drizzle-orm";

import { type LocalDate } from "@/lib/dates/localDate";
import type { DocumentReminder, Reminder, ServiceReminder } from "@/lib/reminders/reminder";
import { compareUrgency, computeExpiryStatus, computeServiceStatus } from "@/lib/reminders/status";

import type { Database } from "./database";
import { selectCurrentOdometerKm } from "./odometer";
import { getOdometerKmOn } from "./odometerCheck";
import { requireRow } from "./rows";
import { documents } from "./schema/documents";
import { type ReminderRule, reminders } from "./schema/reminders";
import { vehicles } from "./schema/vehicles";
import { selectTripKmSinceReading } from "./trips";

export function getReminderRule(database: Database, id: string): ReminderRule {
  return requireRow(
    database.select().from(reminders).where(eq(reminders.id, id)).get(),
    "reminders",
    id,
  );
}

/** A rule with the point that it counts from. `lastKm` is null for a service without a usable reading. */
interface AnchoredRule extends Pick<ReminderRule, "id" | "type" | "everyKm" | "everyMonths"> {
  lastServiceId: string | null;
  lastDate: LocalDate;
  lastKm: number | null;
}

/** The rules of the enclosing query's vehicle. One JSON value per vehicle is far cheaper to read than a row per rule. */
const ANCHORED_RULES = sql`(
  select json_group_array(json_object(
    'id', rule.id, 'type', rule.type, 'everyKm', rule.every_km, 'everyMonths', rule.every_months,
    'lastServiceId', service.id, 'lastDate', coalesce(service.date, rule.start_date),
    'lastKm', case
      when service.id is null then rule.start_odometer_km
      when not service.needs_review then service.odometer_km
    end
  ))
  from reminders rule
  left join service_records service on service.id = (
    select item.service_id from service_items item
    cross join service_records visit on visit.id = item.service_id
    where item.vehicle_id = rule.vehicle_id and item.type = rule.type
      and (rule.is_start_assumed or item.date >= rule.start_date
        or (visit.odometer_km > rule.start_odometer_km and not visit.needs_review))
    order by item.date desc, visit.odometer_km desc limit 1
  )
  where rule.vehicle_id = vehicles.id
)`.mapWith((json): AnchoredRule[] => JSON.parse(json));

function listServiceReminders(
  database: Database,
  today: LocalDate,
  isInScope: SQL,
): ServiceReminder[] {
  const vehicleRows = database
    .select({
      vehicleId: vehicles.id,
      vehicleName: vehicles.name,
      odometerKm: sql<number>`${selectCurrentOdometerKm()} + ${selectTripKmSinceReading()}`,
      rules: ANCHORED_RULES,
    })
    .from(vehicles)
    .where(and(isInScope, sql`exists (select 1 from reminders where vehicle_id = vehicles.id)`))
    .all();

  return vehicleRows.flatMap(({ vehicleId, vehicleName, odometerKm, rules }) =>
    rules.map((rule): ServiceReminder => {
      const { id, type, everyKm, everyMonths, lastServiceId, lastDate, lastKm } = rule;
      const lastDone = {
        date: lastDate,
        odometerKm: lastKm ?? getOdometerKmOn(database, vehicleId, lastDate),
      };
      const status = computeServiceStatus(rule, lastDone, { date: today, odometerKm });
      return {
        kind: "service",
        id,
        vehicleId,
        vehicleName,
        type,
        everyKm,
        everyMonths,
        lastServiceId,
        status,
      };
    }),
  );
}

function listDocumentReminders(
  database: Database,
  today: LocalDate,
  isInScope: SQL,
): DocumentReminder[] {
  return database
    .select({
      id: documents.id,
      vehicleId: documents.vehicleId,
      vehicleName: vehicles.name,
      type: documents.type,
      name: documents.name,
      expiryDate: sql<LocalDate>`${documents.expiryDate}`,
    })
    .from(documents)
    .leftJoin(vehicles, eq(vehicles.id, documents.vehicleId))
    .where(and(isInScope, isNotNull(documents.expiryDate)))
    .all()
    .map(({ expiryDate, ...document }) => ({
      ...document,
      kind: "document",
      status: computeExpiryStatus(expiryDate, today),
    }));
}

/**
 * Service reminders and document expiries with their state on `today`, most urgent first.
 * Without `vehicleId`: those of all active vehicles, and of personal documents.
 */
export function listReminders(
  database: Database,
  today: LocalDate,
  vehicleId: string | null = null,
): Reminder[] {
  const isInScope =
    vehicleId === null ? sql`${vehicles.isArchived} is not 1` : eq(vehicles.id, vehicleId);
  return [
    ...listServiceReminders(database, today, isInScope),
    ...listDocumentReminders(database, today, isInScope),
  ].sort((first, second) => compareUrgency(first.status, second.status));
}
