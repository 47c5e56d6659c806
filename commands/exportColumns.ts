import type { ExportRecords } from "@/db/exportRecords";
import type { Vehicle } from "@/db/schema/vehicles";
import type { CsvCell } from "@/lib/csv/writeCsv";
import { type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import { memoizeResults } from "@/lib/import/collections";
import { getServiceTypeLabel } from "@/lib/service/serviceTypes";
import { fromMilli } from "@/lib/units/money";
import { type AmountUnit, getAmountFactor, KM_PER_UNIT, type VolumeUnit } from "@/lib/units/units";
import type { en } from "@/locales/en";

import type { CommandContext } from "./context";

const MS_PER_MINUTE = 60_000;

export type ExportTable = keyof ExportRecords;
type ExportRecord<Table extends ExportTable> = ExportRecords[Table][number];
type ColumnName = keyof typeof en.csvExport.columns;
type Column<Table extends ExportTable> = [
  ColumnName,
  (record: ExportRecord<Table>, vehicle: Vehicle) => CsvCell,
];
type ExportColumns = { [Table in ExportTable]: Column<Table>[] };

/** Spreadsheets read a space between date and time, but not a "T". */
const getDate = ({ date }: { date: string }) => date.replace("T", " ");

const sumPartsMilli = ({ parts }: ExportRecord<"services">) =>
  parts.reduce((sum, { costMilli }) => sum + costMilli, 0);

/** The columns that follow the vehicle's name in each file, in the user's units. */
export function createExportColumns({
  translate,
  formatter,
  settings,
}: CommandContext): ExportColumns {
  const { distanceUnit, volumeUnit, currency } = settings;
  const toDistance = (distanceKm: number | null) =>
    distanceKm === null ? null : distanceKm / KM_PER_UNIT[distanceUnit];
  // A translation costs more than the rest of a row.
  const toFlag = memoizeResults((value: boolean) =>
    translate(value ? "csvExport.yes" : "csvExport.no"),
  );
  const getFuelLabel = memoizeResults((fuel: DispensedFuel) => translate(`fuel.types.${fuel}`));
  const getUnitLabel = memoizeResults((unit: AmountUnit | VolumeUnit) =>
    translate(`csvExport.units.${unit}`),
  );

  function getFuelUnit({ fuelType }: ExportRecord<"fuel">, { cngUnit }: Vehicle) {
    const amountUnit = getAmountUnit(fuelType, cngUnit);
    return {
      name: amountUnit === "L" ? volumeUnit : amountUnit,
      factor: getAmountFactor(amountUnit, volumeUnit),
    };
  }

  return {
    fuel: [
      ["date", getDate],
      ["odometer", (entry) => toDistance(entry.odometerKm)],
      ["fuelType", (entry) => getFuelLabel(entry.fuelType)],
      ["amount", (entry, vehicle) => entry.amount / getFuelUnit(entry, vehicle).factor],
      ["unit", (entry, vehicle) => getUnitLabel(getFuelUnit(entry, vehicle).name)],
      ["unitPrice", (entry, vehicle) => entry.unitPrice * getFuelUnit(entry, vehicle).factor],
      ["total", (entry) => fromMilli(entry.totalMilli)],
      ["currency", () => currency],
      ["isFull", (entry) => toFlag(entry.isFull)],
      ["missedPrevious", (entry) => toFlag(entry.missedPrevious)],
      ["needsReview", (entry) => toFlag(entry.needsReview)],
      ["station", (entry) => entry.stationName],
      ["paymentMethod", (entry) => entry.paymentMethod],
      ["notes", (entry) => entry.notes],
    ],
    services: [
      ["date", getDate],
      ["odometer", (visit) => toDistance(visit.odometerKm)],
      [
        "work",
        (visit) => visit.types.map((type) => getServiceTypeLabel(type, translate)).join(", "),
      ],
      [
        "parts",
        (visit) =>
          visit.parts
            .map(({ name, costMilli }) => `${name} (${formatter.formatMoney(costMilli)})`)
            .join(", "),
      ],
      ["partsCost", (visit) => fromMilli(sumPartsMilli(visit))],
      ["laborCost", (visit) => fromMilli(visit.laborMilli)],
      ["total", (visit) => fromMilli(visit.laborMilli + sumPartsMilli(visit))],
      ["currency", () => currency],
      ["workshop", (visit) => visit.workshop],
      ["notes", (visit) => visit.notes],
    ],
    expenses: [
      ["date", getDate],
      ["odometer", (expense) => toDistance(expense.odometerKm)],
      ["category", (expense) => translate(`expenses.categories.${expense.category}`)],
      ["total", (expense) => fromMilli(expense.costMilli)],
      ["currency", () => currency],
      ["notes", (expense) => expense.notes],
    ],
    trips: [
      ["date", getDate],
      ["purpose", (trip) => translate(`trips.purposes.${trip.purpose}`)],
      ["origin", (trip) => trip.origin],
      ["destination", (trip) => trip.destination],
      ["distance", (trip) => toDistance(trip.distanceKm)],
      [
        "duration",
        ({ durationMs }) => (durationMs === null ? null : Math.round(durationMs / MS_PER_MINUTE)),
      ],
      [
        "estimatedCost",
        ({ estimatedCostMilli }) =>
          estimatedCostMilli === null ? null : fromMilli(estimatedCostMilli),
      ],
      ["currency", () => currency],
      ["notes", (trip) => trip.note],
    ],
  };
}
