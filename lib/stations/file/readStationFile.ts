import { UserFacingError } from "@/lib/errors";
import { formatCoordinates } from "@/lib/geo/coordinateText";
import { MAX_NAME_LENGTH } from "@/lib/input/fieldSchemas";
import type { Translate } from "@/locales";

import { MAX_ADDRESS_LENGTH, type Station } from "../station";
import { readCsvRecords } from "./readCsvRecords";
import { readGeoJsonRecords } from "./readGeoJsonRecords";

const FORMAT_SAMPLE_LENGTH = 256;

export interface StationFile {
  stations: [Station, ...Station[]];
  /** Counts the records that were left out and names the first. Null when there are none. */
  warning: string | null;
}

function cleanText(text: string, maxLength: number): string | null {
  return text.replace(/\s+/g, " ").trim().slice(0, maxLength) || null;
}

/**
 * Reads a CSV or GeoJSON file into stations with unique ids.
 * Throws UserFacingError, naming the cause, when it holds no station.
 */
export function readStationFile(
  bytes: Uint8Array,
  translate: Translate,
  maxRowCount?: number,
): StationFile {
  const sample = new TextDecoder().decode(bytes.subarray(0, FORMAT_SAMPLE_LENGTH));
  const isGeoJson = sample.trimStart().startsWith("{");
  const records = isGeoJson
    ? readGeoJsonRecords(bytes, translate)
    : readCsvRecords(bytes, translate, maxRowCount);

  const stationsById = new Map<string, Station>();
  const skippedNumbers: number[] = [];
  for (const record of records) {
    const { position, kinds } = record;
    // Exports write 0, 0 for a missing position.
    if (!position || (position.latitude === 0 && position.longitude === 0)) {
      skippedNumbers.push(record.recordNumber);
      continue;
    }
    const { latitude, longitude } = position;
    const name = cleanText(record.name, MAX_NAME_LENGTH);
    const other = stationsById.get(record.id);
    const isIdTaken = other && (other.latitude !== latitude || other.longitude !== longitude);
    const id = record.id && !isIdTaken ? record.id : `${formatCoordinates(position)} ${name ?? ""}`;
    // Some files have one row for each fuel of a station.
    const earlierKinds = stationsById.get(id)?.kinds;
    stationsById.set(id, {
      id,
      name,
      latitude,
      longitude,
      kinds: earlierKinds ? [...new Set([...earlierKinds, ...kinds])] : kinds,
      address: cleanText(record.address, MAX_ADDRESS_LENGTH),
    });
  }

  const warning =
    skippedNumbers.length === 0
      ? null
      : translate(isGeoJson ? "stations.import.skippedFeatures" : "stations.import.skippedRows", {
          count: skippedNumbers.length,
          first: skippedNumbers[0],
        });
  const [firstStation, ...otherStations] = stationsById.values();
  if (!firstStation)
    throw new UserFacingError(warning ?? translate("stations.import.errors.empty"));
  return { stations: [firstStation, ...otherStations], warning };
}
