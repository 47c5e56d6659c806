import { UserFacingError } from "@/lib/errors";
import { parseCoordinates } from "@/lib/geo/coordinateText";
import { type CsvRow, readCsvRows } from "@/lib/import/csvRows";
import type { Translate } from "@/locales";

import { parseKinds, type StationRecord } from "./stationRecord";

/** Excludes "|", which separates the kinds within a cell. */
const DELIMITERS = [",", ";", "\t"];
const MAX_TITLE_ROW_COUNT = 50;

/** A missing column has the index -1. */
function findColumnIndexes({ cells }: CsvRow) {
  const headings = cells.map((cell) => cell.toLowerCase().replace(/\([^()]*\)|[^a-z]/g, ""));
  const findIndex = (...names: string[]) => headings.findIndex((text) => names.includes(text));
  return {
    id: findIndex("id", "stationid"),
    name: findIndex("name", "station", "stationname"),
    latitude: findIndex("lat", "latitude"),
    longitude: findIndex("lon", "lng", "long", "longitude"),
    kinds: findIndex("kinds", "kind", "fuels", "fuel", "fueltypes", "fueltype"),
    address: findIndex("address", "streetaddress"),
  };
}

function isHeaderRow(row: CsvRow): boolean {
  const { latitude, longitude } = findColumnIndexes(row);
  return latitude >= 0 && longitude >= 0;
}

export function readCsvRecords(
  bytes: Uint8Array,
  translate: Translate,
  maxRowCount?: number,
): StationRecord[] {
  const rows = readCsvRows(bytes, translate, { delimiters: DELIMITERS, maxRowCount });
  const header = rows.slice(0, MAX_TITLE_ROW_COUNT).find(isHeaderRow);
  if (!header) throw new UserFacingError(translate("stations.import.errors.noColumns"));

  const columns = findColumnIndexes(header);
  return rows.slice(rows.indexOf(header) + 1).map(({ line, cells }) => {
    // An unquoted delimiter shifts the cells, and "12,97,77,59" would be read as 12° and 97°.
    const hasExtraCells = cells.slice(header.cells.length).some((cell) => cell !== "");
    return {
      recordNumber: line,
      id: cells[columns.id] ?? "",
      name: cells[columns.name] ?? "",
      address: cells[columns.address] ?? "",
      kinds: parseKinds(cells[columns.kinds] ?? ""),
      position: hasExtraCells
        ? null
        : parseCoordinates(cells[columns.latitude] ?? "", cells[columns.longitude] ?? ""),
    };
  });
}
