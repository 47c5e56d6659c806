import type { CommandContext } from "@/commands/context";
import { runTransaction } from "@/db/database";
import { setLocationName } from "@/db/namedLocations";
import { insertRows } from "@/db/rows";
import { type Trip, trips } from "@/db/schema/trips";
import { listConsumptionRates } from "@/db/trips";
import { insertTrack } from "@/db/tripTracks";
import { addDays, toInstant, toLocalDate } from "@/lib/dates/localDate";
import type { Coordinates } from "@/lib/geo/coordinates";
import { getLengthM, getPointAt, measurePoints } from "@/lib/guidance/route";
import { type ConsumptionRate, estimateTrip } from "@/lib/trips/estimate";

import { SAMPLE_VEHICLE_IDS } from "./garages";
import { COMMUTE_PATH, traceStreets } from "./town";

const MS_PER_METRE = 95;
const SAMPLE_TRIP_COUNT = 120;
const FLEET_TRACK_COUNT = 3;

type Journey = ReturnType<typeof defineJourney>;

function defineJourney(
  purpose: Trip["purpose"],
  [origin, destination]: [string, string],
  path: Coordinates[],
  note: string | null = null,
) {
  return { purpose, origin, destination, note, points: measurePoints(path) };
}

// prettier-ignore
const JOURNEYS = [
  defineJourney("commute", ["Office", "Home"], traceStreets([[9, 9], [9, 3], [3, 3], [3, 0], [0, 0]])),
  defineJourney("business", ["Office", "Airport"], traceStreets([[9, 9], [9, 14], [2, 14], [2, 24], [12, 24], [12, 30]]), "Collect samples"),
  defineJourney("commute", ["Home", "Office"], COMMUTE_PATH),
  defineJourney("leisure", ["Home", "Lakeside"], traceStreets([[0, 0], [0, -3], [-6, -3], [-6, -20], [-18, -20], [-18, -34], [4, -34]])),
  defineJourney("business", ["Office", "Depot"], traceStreets([[9, 9], [9, 7], [2, 7], [2, 1], [-3, 1], [-3, -5], [-14, -5]]), "Stock check"),
  defineJourney("business", ["Depot", "Showroom"], traceStreets([[-14, -5], [-14, -1], [-1, -1], [-1, 3], [6, 3], [6, -2]]), "Delivery"),
  defineJourney("business", ["Showroom", "Home"], traceStreets([[6, -2], [-2, -2], [-2, 0], [0, 0]])),
];

/** Every journey in turn from `firstIndex`, newest first, at one a day until yesterday. */
function scheduleJourneys({ clock }: CommandContext, tripCount: number, firstIndex = 0) {
  const today = toLocalDate(clock.getNow());
  return Array.from(
    { length: Math.ceil((firstIndex + tripCount) / JOURNEYS.length) },
    () => JOURNEYS,
  )
    .flat()
    .slice(firstIndex, firstIndex + tripCount)
    .map((journey, index) => ({
      ...journey,
      date: `${addDays(today, -1 - index)}T${10 + (index % 8)}:${10 + ((index * 7) % 50)}:00`,
    }));
}

function createTrip(
  { points, ...journey }: Journey & { date: string },
  vehicleId: string,
  rates: ConsumptionRate[],
): Trip {
  const distanceKm = getLengthM(points) / 1000;
  return {
    ...journey,
    ...estimateTrip(rates, distanceKm),
    id: `${vehicleId}-trip-${journey.date}`,
    vehicleId,
    state: "saved",
    distanceKm,
    durationMs: Math.round(getLengthM(points) * MS_PER_METRE),
    previewPath: null,
  };
}

/** The newest `trackCount` trips get a track, and the others look as if they were added by hand. */
function insertJourneys(
  { database }: CommandContext,
  vehicleId: string,
  journeys: (Journey & { date: string })[],
  trackCount: number,
): void {
  const rates = listConsumptionRates(database, vehicleId);
  const rows = journeys.map((journey) => ({
    trip: createTrip(journey, vehicleId, rates),
    points: journey.points,
  }));
  runTransaction(database, () => {
    insertRows(
      database,
      trips,
      rows.map(({ trip }) => trip),
    );
    for (const { trip, points } of rows.slice(0, trackCount)) {
      const startMs = toInstant(trip.date).getTime();
      insertTrack(database, trip, [
        points.map((point) => ({ ...point, timeMs: startMs + point.offsetM * MS_PER_METRE })),
      ]);
    }
  });
}

export function insertSampleTrips(context: CommandContext): void {
  const { car, ev, motorcycle } = SAMPLE_VEHICLE_IDS;
  const journeys = scheduleJourneys(context, SAMPLE_TRIP_COUNT);
  for (const [purpose, vehicleId] of Object.entries({
    commute: car,
    business: ev,
    leisure: motorcycle,
  })) {
    insertJourneys(
      context,
      vehicleId,
      journeys.filter((journey) => journey.purpose === purpose),
      SAMPLE_TRIP_COUNT,
    );
  }
  for (const { points, destination } of JOURNEYS) {
    setLocationName(context.database, getPointAt(points, Infinity), destination);
  }
}

/** Adds trips to the vehicles of `insertFleet`. */
export function insertFleetTrips(
  context: CommandContext,
  vehicleCount: number,
  tripsPerVehicle: number,
): void {
  for (let index = 0; index < vehicleCount; index++) {
    const journeys = scheduleJourneys(context, tripsPerVehicle, index);
    insertJourneys(context, `fleet-${index}`, journeys, FLEET_TRACK_COUNT);
  }
}
