import type { CommandContext } from "@/commands/context";
import { runTransaction } from "@/db/database";
import { getCurrentOdometerKm } from "@/db/odometer";
import { getOdometerKmOn } from "@/db/odometerCheck";
import { insertRows } from "@/db/rows";
import { reminders } from "@/db/schema/reminders";
import { type Expense, expenses } from "@/db/schema/service";
import { insertServiceVisits, type ServiceVisit } from "@/db/services";
import { listVehicles } from "@/db/vehicles";
import { addDays, toLocalDate } from "@/lib/dates/localDate";
import type { ServiceInterval } from "@/lib/reminders/status";
import type { ExpenseCategory } from "@/lib/service/expenseCategories";
import {
  appliesToVehicle,
  BUILT_IN_SERVICE_TYPES,
  type BuiltInServiceType,
} from "@/lib/service/serviceTypes";
import { toMilli } from "@/lib/units/money";

import { SAMPLE_VEHICLE_IDS } from "./garages";

/** Builds one vehicle's records, dated a number of days before today. */
function createRecordBuilder(
  { database, clock, generateId }: CommandContext,
  vehicleId: string,
  workshop: string,
) {
  const today = toLocalDate(clock.getNow());
  const createBase = (daysAgo: number) => ({
    id: generateId(),
    vehicleId,
    date: addDays(today, -daysAgo),
    needsReview: false,
    notes: null,
  });
  const startOdometerKm = getCurrentOdometerKm(database, vehicleId);

  return {
    createVisit(
      daysAgo: number,
      types: BuiltInServiceType[],
      labor: number,
      partCosts: Record<string, number> = {},
    ): ServiceVisit {
      const base = createBase(daysAgo);
      const parts = Object.entries(partCosts).map(([name, cost]) => ({
        name,
        costMilli: toMilli(cost),
      }));
      const odometerKm = getOdometerKmOn(database, vehicleId, base.date);
      return {
        ...base,
        odometerKm,
        types,
        parts,
        laborMilli: toMilli(labor),
        workshop,
        invoicePath: null,
      };
    },
    createExpense(
      daysAgo: number,
      category: ExpenseCategory,
      cost: number,
      notes: string | null = null,
    ): Expense {
      return {
        ...createBase(daysAgo),
        odometerKm: null,
        category,
        costMilli: toMilli(cost),
        notes,
        photoPath: null,
      };
    },
    createRule(
      type: BuiltInServiceType,
      { everyKm = null, everyMonths = null }: Partial<ServiceInterval>,
    ) {
      return {
        id: generateId(),
        vehicleId,
        type,
        everyKm,
        everyMonths,
        startDate: today,
        startOdometerKm,
        isStartAssumed: true,
      };
    },
  };
}

export function insertSampleMaintenance(context: CommandContext): void {
  const { database } = context;
  const car = createRecordBuilder(context, SAMPLE_VEHICLE_IDS.car, "Mill Road Motors");
  const motorcycle = createRecordBuilder(context, SAMPLE_VEHICLE_IDS.motorcycle, "Two Wheel Works");
  const ev = createRecordBuilder(context, SAMPLE_VEHICLE_IDS.ev, "Quayside Tires");

  runTransaction(database, () => {
    insertServiceVisits(database, [
      car.createVisit(640, ["oilChange", "oilFilter"], 45, { "5W-30 oil": 42, "Oil filter": 11.5 }),
      car.createVisit(430, ["generalService", "oilChange"], 130, {
        "5W-30 oil": 44,
        "Air filter": 18,
        "Spark plugs": 36,
      }),
      car.createVisit(215, ["oilChange", "oilFilter"], 48, { "5W-30 oil": 46, "Oil filter": 12 }),
      car.createVisit(118, ["batteryInspection", "wipers"], 25, { "Wiper blades": 28 }),
      car.createVisit(52, ["brakeCheck", "tireRotation"], 95, { "Front brake pads": 68 }),
      motorcycle.createVisit(400, ["oilChange", "chain"], 70, {
        "15W-50 oil": 31,
        "Chain kit": 119,
      }),
      motorcycle.createVisit(192, ["brakeCheck", "oilChange"], 60, { "15W-50 oil": 33 }),
      ev.createVisit(330, ["tires", "wheelAlignment"], 110, { "Four tires": 520 }),
      ev.createVisit(88, ["tireRotation", "cabinFilter"], 45, { "Cabin filter": 24 }),
    ]);
    insertRows(database, expenses, [
      ...[340, 705].map((daysAgo) =>
        car.createExpense(daysAgo, "insurance", 486, "Annual premium"),
      ),
      ...[150, 515].map((daysAgo) => car.createExpense(daysAgo, "tax", 190)),
      ...[19, 75, 160, 270].map((daysAgo) => car.createExpense(daysAgo, "wash", 12)),
      ...[12, 47, 101].map((daysAgo) => ev.createExpense(daysAgo, "toll", 6.4, "Harbour tunnel")),
      ev.createExpense(33, "parking", 38, "Airport"),
    ]);
    insertRows(database, reminders, [
      car.createRule("oilChange", { everyKm: 10_000 }),
      car.createRule("batteryInspection", { everyMonths: 12 }),
      motorcycle.createRule("brakeCheck", { everyMonths: 6 }),
      motorcycle.createRule("oilChange", { everyKm: 5000, everyMonths: 12 }),
      ev.createRule("tireRotation", { everyKm: 10_000 }),
    ]);
  });
}

/** Gives every vehicle `reminderCount` reminders, and a service and two expenses per quarter. */
export function insertFleetMaintenance(
  context: CommandContext,
  quarterCount: number,
  reminderCount: number,
): void {
  const { database } = context;
  runTransaction(database, () => {
    listVehicles(database).forEach((vehicle, vehicleIndex) => {
      const { createVisit, createExpense, createRule } = createRecordBuilder(
        context,
        vehicle.id,
        "Depot Workshop",
      );
      const types = BUILT_IN_SERVICE_TYPES.filter((type) => appliesToVehicle(type, vehicle)).slice(
        0,
        reminderCount,
      );
      const ages = Array.from(
        { length: quarterCount },
        (_, quarter) => 2 + quarter * 90 + (vehicleIndex % 89),
      );

      insertServiceVisits(
        database,
        ages.map((daysAgo, quarter) =>
          createVisit(
            daysAgo,
            types.filter((_, index) => index % 4 === quarter % 4),
            90 + (vehicleIndex % 17) * 20,
            { "Service kit": 85 },
          ),
        ),
      );
      insertRows(
        database,
        expenses,
        ages.flatMap((daysAgo) => [
          createExpense(daysAgo, "toll", 64),
          createExpense(daysAgo + 20, "insurance", 210),
        ]),
      );
      insertRows(
        database,
        reminders,
        types.map((type, index) =>
          createRule(type, { everyKm: index % 2 ? null : 60_000, everyMonths: 12 }),
        ),
      );
    });
  });
}
