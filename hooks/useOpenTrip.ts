import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { findOpenTrip, getTripRoute, type OpenTrip } from "@/db/openTrip";
import { listLiveSegments } from "@/db/tripFixes";
import type { Route } from "@/lib/guidance/route";

import { useAppInstance, useServices } from "./useAppInstance";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** The prefix of the queries that are read again after each batch of fixes. */
export const LIVE_TRIP_KEY = "liveTrip";

const TICK_MS = 1000;

export function useOpenTrip() {
  return useDatabaseQuery([LIVE_TRIP_KEY], findOpenTrip);
}

/** True while a trip is recording or paused. Unlike `useOpenTrip`, it does not render at every fix. */
export function useHasOpenTrip(): boolean {
  return (
    useDatabaseQuery(["hasOpenTrip"], (database) => findOpenTrip(database) !== null).data ?? false
  );
}

export function useLiveSegments() {
  return useDatabaseQuery([LIVE_TRIP_KEY, "segments"], (database) => {
    const trip = findOpenTrip(database);
    return trip ? listLiveSegments(database, trip) : [];
  }).data;
}

export function useTripRoute({ tripId, progress }: OpenTrip): Route | null {
  const { database } = useAppInstance();
  const { data } = useQuery({
    queryKey: ["tripRoute", tripId],
    queryFn: progress ? () => getTripRoute(database, tripId) : skipToken,
    staleTime: "static",
  });
  return data ?? null;
}

/** The time in milliseconds since the epoch, updated every second. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
