import { listComparableRecords, listVehicleIdsWithRecord } from "@/db/comparableRecords";
import type { Database } from "@/db/database";
import type { Vehicle } from "@/db/schema/vehicles";
import { listVehicles } from "@/db/vehicles";
import { toLocalDate } from "@/lib/dates/localDate";
import { UserFacingError } from "@/lib/errors";
import { listColumnProblems } from "@/lib/import/columnProblems";
import {
  type ConventionOptions,
  type Conventions,
  listConventionOptions,
  resolveConventions,
} from "@/lib/import/conventions";
import { MAX_FILE_MEGABYTES } from "@/lib/import/csvRows";
import { type FileVehicle, groupByVehicle, toVehicleKey } from "@/lib/import/plan/fileVehicles";
import { planRecords } from "@/lib/import/plan/planRecords";
import { extendFuelSystem, inferFuelSystem } from "@/lib/import/plan/tanks";
import { describeMissingFields, type Problem, sortProblems } from "@/lib/import/problems";
import { readRecords } from "@/lib/import/readRecords";
import { readSource } from "@/lib/import/readSource";
import type { FileRecord, ImportRecord } from "@/lib/import/records";
import { type ImportSource, listMissingFields } from "@/lib/import/source";
import { MAX_NAME_LENGTH } from "@/lib/input/fieldSchemas";
import type { VehicleInput } from "@/lib/vehicles/vehicleForm";
import type { PickedFile } from "@/services/filePicker";

import type { CommandContext } from "./context";

const MAX_VEHICLE_COUNT = 200;
const MATCH_SAMPLE_COUNT = 5;

interface PreviewContext extends Pick<
  CommandContext,
  "database" | "clock" | "locale" | "settings" | "translate" | "formatter"
> {
  /** The makes to recognise in vehicle names. Their module imports SVG files, which Node cannot load. */
  vehicleMakes?: readonly string[];
}

export interface VehicleChoice {
  /** The vehicle to add the records to, or null for a new one. By default a matching vehicle is found. */
  targetId?: string | null;
  /** Replaces the file's name for a new vehicle. */
  name?: string;
}

/** What the user has changed in the preview. */
export interface ImportChoices {
  conventions?: Partial<Conventions>;
  /** By `VehiclePlan.key`. */
  vehicles?: Record<string, VehicleChoice>;
  marksSuspectedGaps?: boolean;
}

export interface VehiclePlan {
  key: string;
  /** The vehicle's name in the file. Empty when it has none. */
  sourceName: string;
  /** Null for a new vehicle. No two plans have the same target. */
  targetId: string | null;
  /** The vehicle as it is after the import. */
  vehicle: VehicleInput;
  /** Oldest first. */
  records: ImportRecord[];
}

/** Everything that an import would write and leave out. */
export interface ImportPlan {
  conventions: Conventions;
  conventionOptions: ConventionOptions;
  vehicles: VehiclePlan[];
  problems: Problem[];
}

/** Throws UserFacingError when `file` is too large or holds no table. */
export async function readImportFile(
  { fileStore, translate }: Pick<CommandContext, "fileStore" | "translate">,
  file: PickedFile,
): Promise<ImportSource> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new UserFacingError(
      translate("csvImport.errors.tooLarge", { limit: MAX_FILE_MEGABYTES }),
    );
  }
  return readSource(await fileStore.readBytes(file.uri), translate);
}

/** The vehicles that already have most of the records at either end of the file. */
function listRecordOwners(database: Database, records: FileRecord[], candidates: Vehicle[]) {
  return [records.slice(0, MATCH_SAMPLE_COUNT), records.slice(-MATCH_SAMPLE_COUNT)].flatMap(
    (sample) => {
      const ownerIds = sample.flatMap((record) => listVehicleIdsWithRecord(database, record));
      return candidates.filter(
        ({ id }) => ownerIds.filter((ownerId) => ownerId === id).length > sample.length / 2,
      );
    },
  );
}

/** Matches by name and by records, which also finds a vehicle that was renamed after an earlier import. */
function findMatchingVehicle(
  database: Database,
  { key, records }: FileVehicle,
  candidates: Vehicle[],
) {
  // Two vehicles can have equal tolls, so records without an odometer identify only an unnamed one.
  const readings = records.filter(({ odometerKm }) => odometerKm);
  const owners = listRecordOwners(
    database,
    readings.length === 0 && key === "" ? records : readings,
    candidates,
  );
  const namesakes = candidates.filter(({ name }) => toVehicleKey(name) === key);
  return namesakes.find((vehicle) => owners.includes(vehicle)) ?? namesakes[0] ?? owners[0];
}

function describeVehicle(
  { profile, records }: FileVehicle,
  target: Vehicle | undefined,
  name: string,
): Omit<VehicleInput, "startOdometerKm"> {
  const fillUps = records.filter((record) => record.kind === "fuel");
  if (target) return { ...target, ...extendFuelSystem(target, fillUps) };
  const fuelSystem = inferFuelSystem(fillUps, profile);
  return {
    ...fuelSystem,
    name: name.slice(0, MAX_NAME_LENGTH),
    type: fuelSystem.fuelType === "electric" ? "ev" : "car",
    make: profile.make?.slice(0, MAX_NAME_LENGTH) || null,
    plate: profile.plate?.slice(0, MAX_NAME_LENGTH) || null,
    isArchived: false,
  };
}

function getStartOdometerKm(records: ImportRecord[], target: Vehicle | undefined): number {
  const lowestKm = records.reduce(
    (minKm, { odometerKm, needsReview }) =>
      needsReview ? minKm : Math.min(minKm, odometerKm ?? minKm),
    target?.startOdometerKm ?? Infinity,
  );
  return Number.isFinite(lowestKm) ? lowestKm : 0;
}

function planVehicles(
  context: PreviewContext,
  fileVehicles: FileVehicle[],
  choices: ImportChoices,
) {
  const { database, translate } = context;
  const vehicleChoices = choices.vehicles ?? {};
  let candidates = listVehicles(database);

  return fileVehicles.map((fileVehicle) => {
    const { key, profile } = fileVehicle;
    const choice = Object.hasOwn(vehicleChoices, key) ? vehicleChoices[key] : undefined;
    const target =
      choice?.targetId === undefined
        ? findMatchingVehicle(database, fileVehicle, candidates)
        : candidates.find(({ id }) => id === choice.targetId);
    candidates = candidates.filter((candidate) => candidate !== target);

    const name = choice?.name ?? (profile.name || translate("csvImport.vehicle.defaultName"));
    const vehicle = describeVehicle(fileVehicle, target, name);
    const { records, problems } = planRecords(fileVehicle.records, {
      vehicle,
      storedRecords: target ? listComparableRecords(database, target.id) : [],
      marksSuspectedGaps: choices.marksSuspectedGaps ?? false,
    });
    const plan: VehiclePlan = {
      key,
      sourceName: profile.name,
      targetId: target?.id ?? null,
      vehicle: { ...vehicle, startOdometerKm: getStartOdometerKm(records, target) },
      records,
    };
    return { plan, problems };
  });
}

/** Works out what importing `source` would do, and writes nothing. */
export async function previewImport(
  context: PreviewContext,
  source: ImportSource,
  choices: ImportChoices = {},
): Promise<ImportPlan> {
  const { clock, settings, translate, formatter } = context;
  const missingFields = [...new Set(source.tables.flatMap(listMissingFields))];
  if (missingFields.length > 0)
    throw new UserFacingError(describeMissingFields(missingFields, translate));

  const conventionOptions = listConventionOptions(source);
  const conventions = resolveConventions(conventionOptions, choices.conventions ?? {}, context);
  const { records, problems: rowProblems } = await readRecords(source, {
    conventions,
    today: toLocalDate(clock.getNow()),
    currencyDecimals: formatter.currencyDecimals,
  });
  const fileVehicles = groupByVehicle(records, source.profiles, context.vehicleMakes);
  if (fileVehicles.length > MAX_VEHICLE_COUNT) {
    throw new UserFacingError(
      translate("csvImport.errors.tooManyVehicles", { limit: MAX_VEHICLE_COUNT }),
    );
  }

  const results = planVehicles(context, fileVehicles, choices);
  return {
    conventions,
    conventionOptions,
    vehicles: results.map(({ plan }) => plan),
    problems: sortProblems([
      ...source.problems,
      ...rowProblems,
      ...results.flatMap(({ problems }) => problems),
      ...listColumnProblems(source, settings.currency),
    ]),
  };
}
