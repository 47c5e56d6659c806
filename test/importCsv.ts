import { type ImportChoices, previewImport } from "@/commands/importPreview";
import { writeImport } from "@/commands/importWrite";
import { OLDEST_FIRST } from "@/db/fuelChain";
import { fuelEntries } from "@/db/schema/fuel";
import { expenses, serviceRecords } from "@/db/schema/service";
import { getServiceVisit } from "@/db/services";
import { listVehicles } from "@/db/vehicles";
import { listOpenConventions } from "@/lib/import/conventions";
import { readSource } from "@/lib/import/readSource";

import { createTestContext, type TestContext } from "./context";

export function readCsvSource({ translate }: TestContext, lines: string[]) {
  return readSource(new TextEncoder().encode(lines.join("\n")), translate);
}

/** Every vehicle and record in the database, oldest first. */
export function readGarage({ database }: TestContext) {
  const visits = database.select().from(serviceRecords).orderBy(serviceRecords.date).all();
  return {
    vehicles: listVehicles(database),
    fillUps: database
      .select()
      .from(fuelEntries)
      .orderBy(...OLDEST_FIRST)
      .all(),
    services: visits.map(({ id }) => getServiceVisit(database, id)),
    expenses: database.select().from(expenses).orderBy(expenses.date).all(),
  };
}

/** Imports `lines`, by default into an empty app. `problems` are "line cause" for those that have a line. */
export async function importCsv(
  lines: string[],
  options: ImportChoices & { context?: TestContext } = {},
) {
  const context = options.context ?? (await createTestContext());
  const source = readCsvSource(context, lines);
  const plan = await previewImport(context, source, options);
  await writeImport(context, plan);
  return {
    ...readGarage(context),
    context,
    plan,
    format: source.format,
    questions: listOpenConventions(plan.conventionOptions),
    problems: plan.problems.filter(({ line }) => line).map(({ line, cause }) => `${line} ${cause}`),
  };
}
