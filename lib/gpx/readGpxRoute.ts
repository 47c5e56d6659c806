import { forEachInSlices } from "@/lib/async/slices";
import { UserFacingError } from "@/lib/errors";
import { simplifyPathInSlices } from "@/lib/geo/paths";
import { deriveTurnsInSlices } from "@/lib/guidance/deriveTurns";
import {
  findBestMatch,
  getLengthM,
  listMatches,
  measurePoints,
  type Route,
  type RouteGeometry,
  type RoutePoint,
  type RouteStep,
} from "@/lib/guidance/route";
import { MAX_NAME_LENGTH } from "@/lib/input/fieldSchemas";
import type { Translate } from "@/locales";

import { type GpxDocument, parseGpxDocument, toGpxCoordinates } from "./gpxDocument";
import { type GpxInstruction, listGpxInstructions } from "./gpxInstructions";

const SIMPLIFICATION_TOLERANCE_M = 2;
const MIN_SPARSE_SPACING_M = 300;

/** The tracks joined in file order; without a track, the routes. */
async function readPoints({ trk, rte }: GpxDocument): Promise<RoutePoint[]> {
  const trackPoints = trk.flatMap(({ trkseg }) => trkseg).flatMap(({ trkpt }) => trkpt);
  const routePoints = rte
    .flatMap(({ rtept }) => rtept)
    .flatMap((point) => [point, ...point.extensions.RoutePointExtension.rpt]);
  const points: RoutePoint[] = [];
  await forEachInSlices(trackPoints.length > 1 ? trackPoints : routePoints, (point) =>
    points.push(...measurePoints([toGpxCoordinates(point)], points.at(-1))),
  );
  return points;
}

/** Locates each instruction on the first pass of the route after the instruction before it. */
async function locateInstructions(
  geometry: RouteGeometry,
  instructions: GpxInstruction[],
): Promise<RouteStep[]> {
  const steps: RouteStep[] = [];
  await forEachInSlices(instructions, ({ position, maneuver, instruction }) => {
    const previousOffsetM = steps.at(-1)?.offsetM ?? -1;
    const matches = listMatches({ ...geometry, isSparse: false }, position).filter(
      ({ offsetM }) => offsetM > previousOffsetM,
    );
    const match = findBestMatch(matches, previousOffsetM);
    if (match) steps.push({ offsetM: match.offsetM, maneuver, instruction });
  });
  return steps.filter(({ offsetM }) => offsetM < getLengthM(geometry.points));
}

/** Throws UserFacingError, naming the cause, when `xml` holds no route to follow. */
export async function readGpxRoute(xml: string, translate: Translate): Promise<Route> {
  const document = await parseGpxDocument(xml, translate);
  const points = await readPoints(document);
  const lengthM = getLengthM(points);
  if (lengthM === 0) {
    const hasOnlyWaypoints = points.length === 0 && document.wpt.length > 0;
    throw new UserFacingError(
      translate(hasOnlyWaypoints ? "guidance.file.waypointsOnly" : "guidance.file.empty"),
    );
  }

  const geometry = {
    points: await simplifyPathInSlices(points, SIMPLIFICATION_TOLERANCE_M),
    isSparse: lengthM / (points.length - 1) >= MIN_SPARSE_SPACING_M,
  };
  const fileSteps = await locateInstructions(geometry, await listGpxInstructions(document));
  const name = [document.metadata, ...document.trk, ...document.rte].find(
    (element) => element.name,
  )?.name;
  return {
    ...geometry,
    name: name?.slice(0, MAX_NAME_LENGTH) ?? null,
    steps: [
      ...(fileSteps.length > 0 ? fileSteps : await deriveTurnsInSlices(points, geometry.points)),
      { offsetM: lengthM, maneuver: "arrive", instruction: null },
    ],
  };
}
