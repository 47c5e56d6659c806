import { readFile } from "node:fs/promises";
import path from "node:path";

import { count, eq } from "drizzle-orm";

import { type ImportPlan, previewImport, readImportFile } from "@/commands/importPreview";
import { writeImport } from "@/commands/importWrite";
import { listComparableRecords } from "@/db/comparableRecords";
import type { Database } from "@/db/database";
import { findAverageEfficiency } from "@/db/efficiency";
import { fuelEntries } from "@/db/schema/fuel";
import type { Vehicle } from "@/db/schema/vehicles";
import { listVehicles } from "@/db/vehicles";
import { getDatePart } from "@/lib/dates/localDate";
import { listTanks } from "@/lib/fuel/fuelTypes";
import { listOpenConventions } from "@/lib/import/conventions";
import { describeProblem, getProblemOutcome } from "@/lib/import/problems";
import { sumTotalMilli } from "@/lib/import/records";
import { joinDetails } from "@/lib/text/joinDetails";
import { fromMilli } from "@/lib/units/money";
import type { Translate } from "@/locales";
import { createTestContext } from "@/test/context";

import type { Inspector } from "./inspector";

function summarizeVehicle(database: Database, vehicle: Vehicle) {
  const records = listComparableRecords(database, vehicle.id);
  const listRecords = (kind: string) => records.filter((record) => record.kind === kind);
  const sumCost = (kind: string) => fromMilli(sumTotalMilli(listRecords(kind)));
  const days = records.map(({ date }) => getDatePart(date)).sort();
  const liquidTank = listTanks(vehicle).find(({ amountUnit }) => amountUnit === "L");
  const average = liquidTank && findAverageEfficiency(database, vehicle.id, liquidTank);
  const intervals = database
    .select({ count: count(fuelEntries.intervalKm) })
    .from(fuelEntries)
    .where(eq(fuelEntries.vehicleId, vehicle.id))
    .get();
  return {
    name: vehicle.name,
    fuelEntryCount: listRecords("fuel").length,
    fuelCost: sumCost("fuel"),
    serviceRecordCount: listRecords("service").length,
    serviceCost: sumCost("service"),
    expenseCount: listRecords("expense").length,
    expenseCost: sumCost("expense"),
    intervalCount: intervals?.count ?? 0,
    averageKmPerL: average ? Number((average.distanceKm / average.amount).toFixed(6)) : null,
    isAverageEstimated: average?.isEstimate ?? false,
    reviewCount: records.filter(({ needsReview }) => needsReview).length,
    firstDate: days[0],
    lastDate: days.at(-1),
  };
}

/** The preview's questions with their preselected answers, then its problems. */
function listWarnings(
  { conventionOptions, conventions, problems }: ImportPlan,
  translate: Translate,
): string[] {
  return [
    ...listOpenConventions(conventionOptions).map(
      (name) =>
        `The file does not settle ${name} (${conventionOptions[name].join(" or ")}); assumed ${conventions[name]}.`,
    ),
    ...problems.map((problem) =>
      joinDetails(
        translate(`csvImport.outcomes.${getProblemOutcome(problem)}`),
        problem.line !== null && translate("csvImport.line", { line: problem.line }),
        describeProblem(problem, translate),
      ),
    ),
  ];
}

/** Imports the file into an empty database with the preview's defaults, and reads the result back. */
export const inspectImport: Inspector = async (filePath, { locale, settings }) => {
  const context = {
    ...(await createTestContext({ languageTag: locale.languageTag, settings })),
    clock: { getNow: () => new Date() },
  };
  const { database, filePicker, translate } = context;
  const file = await filePicker.setNextFile(path.basename(filePath), await readFile(filePath));
  const source = await readImportFile(context, file);
  const plan = await previewImport(context, source);
  const warnings = listWarnings(plan, translate);
  const vehicleIds = await writeImport(context, plan);
  if (vehicleIds.length === 0)
    throw new Error(["No row can be imported.", ...warnings.slice(0, 10)].join(" "));
  return {
    format: source.format,
    warnings,
    vehicles: listVehicles(database).map((vehicle) => summarizeVehicle(database, vehicle)),
  };
};
