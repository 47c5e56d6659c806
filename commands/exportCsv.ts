import { strToU8, zipSync, type Zippable } from "fflate";

import { type ExportRecords, listExportRecords } from "@/db/exportRecords";
import type { Vehicle } from "@/db/schema/vehicles";
import { listVehicles } from "@/db/vehicles";
import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";
import { type CsvCell, writeCsv } from "@/lib/csv/writeCsv";
import { toLocalDate } from "@/lib/dates/localDate";
import { UserFacingError } from "@/lib/errors";
import { toVehicleKey } from "@/lib/import/plan/fileVehicles";
import { buildFileName } from "@/lib/text/fileName";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";
import { createExportColumns, type ExportTable } from "./exportColumns";

const EXPORT_TABLES: ExportTable[] = ["fuel", "services", "expenses", "trips"];

interface VehicleHistory {
  vehicle: Vehicle;
  label: string;
  records: ExportRecords;
}

/** Numbers vehicles that share a name, so that their rows stay apart. */
function getVehicleLabel(vehicle: Vehicle, vehicles: Vehicle[]): string {
  const namesakes = vehicles.filter(
    ({ name }) => toVehicleKey(name) === toVehicleKey(vehicle.name),
  );
  const index = namesakes.indexOf(vehicle);
  return index === 0 ? vehicle.name : `${vehicle.name} (${index + 1})`;
}

function listCsvRows<Table extends ExportTable>(
  context: CommandContext,
  table: Table,
  histories: VehicleHistory[],
): CsvCell[][] {
  const { translate, formatter } = context;
  const columns = createExportColumns(context)[table];
  const header = columns.map(([name]) =>
    translate(`csvExport.columns.${name}`, { unit: formatter.distanceUnitLabel }),
  );
  const rows = histories.flatMap(({ vehicle, label, records }) =>
    records[table].map((record) => [
      label,
      ...columns.map(([, getCell]) => getCell(record, vehicle)),
    ]),
  );
  return [[translate("vehicles.label"), ...header], ...rows];
}

/** Shares one ZIP archive with a CSV file for each kind of record. */
export async function shareCsvExport(
  context: CommandContext & Pick<Services, "sharing">,
): Promise<void> {
  const { database, translate, locale, clock, fileStore, sharing } = context;
  const vehicles = listVehicles(database);
  if (vehicles.length === 0) throw new UserFacingError(translate("csvExport.empty"));

  const histories: VehicleHistory[] = [];
  for (const vehicle of vehicles) {
    await yieldToEventLoop();
    histories.push({
      vehicle,
      label: getVehicleLabel(vehicle, vehicles),
      records: listExportRecords(database, vehicle.id),
    });
  }
  const files: Zippable = {};
  for (const table of EXPORT_TABLES) {
    await yieldToEventLoop();
    files[`${table}.csv`] = strToU8(writeCsv(listCsvRows(context, table, histories), locale));
  }

  const nameParts = [
    translate("common.appName"),
    translate("csvExport.fileName"),
    toLocalDate(clock.getNow()),
  ];
  const uri = fileStore.getCacheUri(`reports/${buildFileName(nameParts, "zip")}`);
  await fileStore.writeFile(uri, zipSync(files, { level: 1 }));
  await sharing.shareFile(uri, "application/zip");
}
