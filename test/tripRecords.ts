import { startTrip, type TripPlan } from "@/commands/tripRecording";
import { saveTrip } from "@/commands/trips";
import { recordFixes } from "@/commands/tripTracking";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { TripInput } from "@/lib/trips/tripForm";

import type { TestContext } from "./context";
import { createDrive } from "./drives";

/** Saves a business trip of 10 km by hand, and returns its id. */
export function addTrip(
  context: TestContext,
  vehicleId: string,
  overrides: Partial<TripInput> & { id?: string } = {},
) {
  return saveTrip(context, {
    vehicleId,
    date: "2027-01-07T15:00:00",
    purpose: "business",
    distanceKm: 10,
    durationMs: null,
    origin: null,
    destination: null,
    note: null,
    ...overrides,
  });
}

/** Allows location, starts a business trip, and returns its id. */
export async function startRecording(
  context: TestContext,
  vehicleId: string,
  overrides: Partial<TripPlan> = {},
) {
  await context.location.requestPermission();
  return startTrip(context, {
    vehicleId,
    purpose: "business",
    target: null,
    route: null,
    ...overrides,
  });
}

/** Advances the clock by a drive along `path` at 20 m/s, and returns its fixes. */
export function simulateDrive({ clock }: TestContext, path: readonly Coordinates[]) {
  const fixes = createDrive(path, clock.getNow().getTime() + 1000);
  clock.advanceTime(fixes.length * 1000);
  return fixes;
}

export async function recordDrive(context: TestContext, path: readonly Coordinates[]) {
  await recordFixes(context, simulateDrive(context, path));
}
