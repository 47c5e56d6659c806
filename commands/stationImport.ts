import { createStationStaging, deleteUnusedImports } from "@/db/stations";
import { type TaskControl, trackProgress } from "@/lib/async/progress";
import { UserFacingError } from "@/lib/errors";
import type { Coordinates } from "@/lib/geo/coordinates";
import { formatCoordinates } from "@/lib/geo/coordinateText";
import { MAX_FILE_MEGABYTES } from "@/lib/import/csvRows";
import { readStationFile, type StationFile } from "@/lib/stations/file/readStationFile";
import type { Station } from "@/lib/stations/station";
import type { PickedFile } from "@/services/filePicker";

import type { CommandContext } from "./context";

const BATCH_SIZE = 1000;
/** About 100 m, so that most corrected positions in a newer file keep their id. */
const ID_DECIMALS = 3;

export interface StationImportResult extends Pick<StationFile, "warning"> {
  addedCount: number;
  existingCount: number;
  firstPosition: Coordinates;
}

/** Unrelated files reuse ids such as "1", so the stored id includes the position. */
function qualifyStationId(station: Station): Station {
  return { ...station, id: `${station.id}@${formatCoordinates(station, ID_DECIMALS)}` };
}

/** Adds the new stations of a CSV or GeoJSON file. A failure or cancellation adds none. */
export async function importStations(
  { database, fileStore, translate }: CommandContext,
  file: PickedFile,
  control: TaskControl,
): Promise<StationImportResult> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new UserFacingError(
      translate("csvImport.errors.tooLarge", { limit: MAX_FILE_MEGABYTES }),
    );
  }
  const { stations, warning } = readStationFile(await fileStore.readBytes(file.uri), translate);
  const reportProgress = trackProgress(stations.length, control);
  const staging = createStationStaging(database);
  try {
    for (let index = 0; index < stations.length; index += BATCH_SIZE) {
      const batch = stations.slice(index, index + BATCH_SIZE);
      staging.addStations(batch.map(qualifyStationId));
      await reportProgress(batch.length);
    }
    const addedCount = staging.commitStations();
    const existingCount = stations.length - addedCount;
    return { addedCount, existingCount, warning, firstPosition: stations[0] };
  } finally {
    staging.dropTable();
  }
}

/** Deletes the imported stations that the user has not edited, reported or filled up at. */
export function removeImportedStations({ database }: CommandContext): void {
  deleteUnusedImports(database);
}
