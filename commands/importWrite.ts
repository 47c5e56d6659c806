import { type Database, runTransaction } from "@/db/database";
import { rebuildIntervals } from "@/db/fuelChain";
import { ensurePaymentMethod, listPaymentMethods } from "@/db/paymentMethods";
import { upsertRow } from "@/db/rows";
import { fuelEntries, type FuelEntry } from "@/db/schema/fuel";
import { expenses, parts, serviceItems, serviceRecords } from "@/db/schema/service";
import { vehicles } from "@/db/schema/vehicles";
import { listCustomServiceTypes, type ServiceVisit, toVisitChildRows } from "@/db/services";
import { createStagingArea } from "@/db/staging";
import { getVehicle } from "@/db/vehicles";
import { listTanks } from "@/lib/fuel/fuelTypes";
import { computeIntervals } from "@/lib/fuel/intervals";
import { memoizeResults } from "@/lib/import/collections";
import { type ImportRecord, listChains } from "@/lib/import/records";
import { isBuiltInServiceType, resolveServiceType } from "@/lib/service/serviceTypes";
import { normalizeText } from "@/lib/text/search";

import type { CommandContext } from "./context";
import type { ImportPlan, VehiclePlan } from "./importPreview";
import { syncReminders } from "./reminderSync";

interface VehicleRecords {
  vehicleId: string;
  records: ImportRecord[];
}

/** Gives out payment method ids by name. New methods are not written before `insertNewMethods`. */
function createPaymentMethodResolver({ database, generateId }: CommandContext) {
  const idsByName = new Map(
    listPaymentMethods(database).map(({ id, name }) => [normalizeText(name), id]),
  );
  const newMethods: { id: string; name: string }[] = [];
  return {
    resolveId: memoizeResults((name) => {
      const existingId = idsByName.get(normalizeText(name));
      if (existingId !== undefined) return existingId;
      const id = generateId();
      idsByName.set(normalizeText(name), id);
      newMethods.push({ id, name });
      return id;
    }),
    insertNewMethods() {
      for (const { id, name } of newMethods) ensurePaymentMethod(database, name, id);
    },
  };
}

function toFuelEntries(
  { clock, generateId }: CommandContext,
  { vehicleId, records }: VehicleRecords,
  resolvePaymentMethodId: (name: string) => string,
): FuelEntry[] {
  const nowMs = clock.getNow().getTime();
  return listChains(records).flatMap((chain) => {
    const intervals = computeIntervals(chain);
    return chain.map((fillUp, index) => ({
      ...fillUp,
      id: generateId(),
      vehicleId,
      paymentMethodId: fillUp.paymentMethod && resolvePaymentMethodId(fillUp.paymentMethod),
      stationId: null,
      receiptPath: null,
      ocrConfirmed: false,
      // Entries with one date and odometer are ordered by createdAt, which must agree with `intervals`.
      createdAt: nowMs - chain.length + index,
      intervalKm: intervals[index]?.distanceKm ?? null,
      intervalAmount: intervals[index]?.amount ?? null,
    }));
  });
}

function toServiceVisits(
  { database, translate, generateId }: CommandContext,
  targets: VehicleRecords[],
): ServiceVisit[] {
  const customTypes = listCustomServiceTypes(database);
  const resolveType = memoizeResults((name) =>
    isBuiltInServiceType(name) ? name : resolveServiceType(name, customTypes, translate),
  );
  return targets.flatMap(({ vehicleId, records }) =>
    records
      .filter((record) => record.kind === "service")
      .map((service) => ({
        ...service,
        id: generateId(),
        vehicleId,
        types:
          service.types.length > 0
            ? [...new Set(service.types.map(resolveType))]
            : ["generalService"],
        laborMilli: service.parts.reduce(
          (rest, { costMilli }) => rest - costMilli,
          service.totalMilli,
        ),
        invoicePath: null,
      })),
  );
}

function toExpenses({ generateId }: CommandContext, { vehicleId, records }: VehicleRecords) {
  return records
    .filter((record) => record.kind === "expense")
    .map((expense) => ({
      ...expense,
      id: generateId(),
      vehicleId,
      costMilli: expense.totalMilli,
      photoPath: null,
    }));
}

/** Imported fill-ups can fall between those that an existing vehicle has. */
function rebuildTargetIntervals(database: Database, { targetId, vehicle }: VehiclePlan): void {
  if (targetId === null) return;
  for (const { tank } of listTanks(vehicle))
    rebuildIntervals(database, { vehicleId: targetId, tank });
}

/** Writes all of `plan` or, on failure, nothing. Returns the ids of the vehicles that gained records. */
export async function writeImport(context: CommandContext, plan: ImportPlan): Promise<string[]> {
  const { database, clock, generateId } = context;
  const targets = plan.vehicles
    .filter(({ records }) => records.length > 0)
    .map((vehiclePlan) => ({ ...vehiclePlan, vehicleId: vehiclePlan.targetId ?? generateId() }));
  const paymentMethods = createPaymentMethodResolver(context);
  const visits = toServiceVisits(context, targets);
  const { itemRows, partRows } = toVisitChildRows(visits);
  const staging = createStagingArea(database);

  try {
    await staging.stageRows(
      fuelEntries,
      targets.flatMap((target) => toFuelEntries(context, target, paymentMethods.resolveId)),
    );
    await staging.stageRows(serviceRecords, visits);
    await staging.stageRows(serviceItems, itemRows);
    await staging.stageRows(parts, partRows);
    await staging.stageRows(
      expenses,
      targets.flatMap((target) => toExpenses(context, target)),
    );

    runTransaction(database, () => {
      for (const { vehicleId, targetId, vehicle } of targets) {
        const createdAt =
          targetId === null ? clock.getNow().getTime() : getVehicle(database, targetId).createdAt;
        upsertRow(database, vehicles, { ...vehicle, id: vehicleId, createdAt });
      }
      paymentMethods.insertNewMethods();
      staging.copyRows();
      for (const target of targets) rebuildTargetIntervals(database, target);
    });
  } finally {
    staging.dropTables();
  }
  await syncReminders(context);
  return targets.map(({ vehicleId }) => vehicleId);
}
