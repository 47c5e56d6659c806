import { and, eq, isNotNull, type SQL, sql } from "drizzle-orm";

import { type LocalDate } from "@/lib/dates/localDate";
import { ALL_TIME } from "@/lib/dates/period";
import type { DocumentReminder, Reminder, ServiceReminder } from "@/lib/reminders/reminder";
import { compareUrgency, computeExpiryStatus, computeServiceStatus } from "@/lib/reminders/status";

import { cacheQuery, type Database } from "./database";
import { selectCurrentOdometerKm, selectEdgeReading, selectInitialOdometerKm } from "./odometer";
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

/** The rule that has the same vehicle, type and intervals as `rule`. */
export function findEqualReminderRule(
  database: Database,
  rule: Pick<ReminderRule, "vehicleId" | "type" | "everyKm" | "everyMonths">,
): ReminderRule | undefined {
  return database
    .select()
    .from(reminders)
    .where(
      and(
        eq(reminders.vehicleId, rule.vehicleId),
        eq(reminders.type, rule.type),
        sql`${reminders.everyKm} is ${rule.everyKm}`,
        sql`${reminders.everyMonths} is ${rule.everyMonths}`,
      ),
    )
    .get();
}

/** A rule with the point that it counts from. `lastKm` is null for a service without a usable reading. */
interface AnchoredRule extends Pick<ReminderRule, "id" | "type" | "everyKm" | "everyMonths"> {
  lastServiceId: string | null;
  lastDate: LocalDate;
  lastKm: number | null;
}

function selectOdometerKmBefore(end: SQL): SQL {
  const readingKm = selectEdgeReading("odometer_km", "last", { start: ALL_TIME.start, end });
  return sql`coalesce(${readingKm}, ${selectInitialOdometerKm()})`;
}

/**
 * An assumed start is a copy of the odometer, which can be corrected or first entered afterwards,
 * so it is clamped to the readings of its day. So is a zero copied from an empty starting odometer.
 */
const RULE_START_KM = sql`case
  when rule.is_start_assumed
    or (rule.start_odometer_km = 0 and vehicles.start_odometer_km = 0
      and ${selectInitialOdometerKm()} > 0)
  then max(
    ${selectOdometerKmBefore(sql`rule.start_date`)},
    min(rule.start_odometer_km, ${selectOdometerKmBefore(sql`date(rule.start_date, '+1 day')`)})
  )
  else rule.start_odometer_km
end`;

/** The rules of the enclosing query's vehicle. One JSON value per vehicle is far cheaper to read than a row per rule. */
const ANCHORED_RULES = sql`(
  select json_group_array(json_object(
    'id', rule.id, 'type', rule.type, 'everyKm', rule.every_km, 'everyMonths', rule.every_months,
    'lastServiceId', service.id, 'lastDate', coalesce(service.date, rule.start_date),
    'lastKm', case
      when service.id is null then ${RULE_START_KM}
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

function prepareQueries(database: Database, isInScope: SQL) {
  const { id, vehicleId, type, name, expiryDate } = documents;
  const odometerKm = sql<number>`${selectCurrentOdometerKm()} + ${selectTripKmSinceReading()}`;
  return {
    vehicles: database
      .select({
        vehicleId: vehicles.id,
        vehicleName: vehicles.name,
        odometerKm,
        rules: ANCHORED_RULES,
      })
      .from(vehicles)
      .where(and(isInScope, sql`exists (select 1 from reminders where vehicle_id = vehicles.id)`))
      .prepare(),
    documents: database
      .select({
        id,
        vehicleId,
        vehicleName: vehicles.name,
        type,
        name,
        expiryDate: sql<LocalDate>`${expiryDate}`,
      })
      .from(documents)
      .leftJoin(vehicles, eq(vehicles.id, vehicleId))
      .where(and(isInScope, isNotNull(expiryDate)))
      .prepare(),
  };
}

const getActiveQueries = cacheQuery((database) =>
  prepareQueries(database, sql`${vehicles.isArchived} is not 1`),
);
const getVehicleQueries = cacheQuery((database) =>
  prepareQueries(database, eq(vehicles.id, sql.placeholder("vehicleId"))),
);

/**
 * Service reminders and document expiries with their state on `today`, most urgent first.
 * Without `vehicleId`: those of all active vehicles, and of personal documents.
 */
export function listReminders(
  database: Database,
  today: LocalDate,
  vehicleId: string | null = null,
): Reminder[] {
  const queries = vehicleId === null ? getActiveQueries(database) : getVehicleQueries(database);

  const serviceReminders = queries.vehicles
    .all({ vehicleId })
    .flatMap(({ rules, odometerKm, ...vehicle }) =>
      rules.map((rule): ServiceReminder => {
        const { id, type, everyKm, everyMonths, lastServiceId, lastDate } = rule;
        const lastKm = rule.lastKm ?? getOdometerKmOn(database, vehicle.vehicleId, lastDate);
        const status = computeServiceStatus(
          rule,
          { date: lastDate, odometerKm: lastKm },
          { date: today, odometerKm },
        );
        return {
          kind: "service",
          id,
          type,
          everyKm,
          everyMonths,
          lastServiceId,
          status,
          ...vehicle,
        };
      }),
    );
  const documentReminders = queries.documents
    .all({ vehicleId })
    .map(({ expiryDate, ...document }): DocumentReminder => ({
      ...document,
      kind: "document",
      status: computeExpiryStatus(expiryDate, today),
    }));

  return [...serviceReminders, ...documentReminders].sort((first, second) =>
    compareUrgency(first.status, second.status),
  );
}
