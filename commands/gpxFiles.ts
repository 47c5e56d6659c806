import { getTrip } from "@/db/trips";
import { listTrackSegments } from "@/db/tripTracks";
import { getDatePart } from "@/lib/dates/localDate";
import { UserFacingError } from "@/lib/errors";
import { readGpxRoute } from "@/lib/gpx/readGpxRoute";
import { writeGpxTrack } from "@/lib/gpx/writeGpxTrack";
import type { Route } from "@/lib/guidance/route";
import { buildFileName } from "@/lib/text/fileName";
import { formatTripTitle } from "@/lib/trips/tripText";
import type { Translate } from "@/locales";
import type { PickedFile } from "@/services/filePicker";
import type { FileStore } from "@/services/fileStore";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";

const MAX_FILE_SIZE_MB = 10;

/** Throws UserFacingError, naming the cause, when `file` holds no route to follow. */
export async function readRouteFile(
  { fileStore, translate }: { fileStore: Pick<FileStore, "readBytes">; translate: Translate },
  file: PickedFile,
): Promise<Route> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new UserFacingError(translate("guidance.file.tooLarge", { limit: MAX_FILE_SIZE_MB }));
  }
  const route = await readGpxRoute(
    new TextDecoder().decode(await fileStore.readBytes(file.uri)),
    translate,
  );
  return { ...route, name: route.name ?? file.name };
}

export async function shareTripGpx(
  { database, fileStore, sharing, translate }: CommandContext & Pick<Services, "sharing">,
  tripId: string,
): Promise<void> {
  const trip = getTrip(database, tripId);
  const name = formatTripTitle(translate, trip);
  const gpx = writeGpxTrack({
    name,
    note: trip.note,
    segments: listTrackSegments(database, tripId),
  });
  const fileName = buildFileName(
    [translate("common.appName"), getDatePart(trip.date), name],
    "gpx",
  );
  const uri = fileStore.getCacheUri(`exports/${fileName}`);
  await fileStore.writeFile(uri, gpx);
  await sharing.shareFile(uri, "application/gpx+xml");
}
