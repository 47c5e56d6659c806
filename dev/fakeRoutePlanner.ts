import { deriveTurns } from "@/lib/guidance/deriveTurns";
import { getLengthM, measurePoints, type Route } from "@/lib/guidance/route";
import type { RoutePlanner } from "@/services/routePlanner";

import { COMMUTE_PATH } from "./sample/town";

const STREET_NAMES = ["Mill Road", "Station Street", "Canal Road", "Northgate", "Harbour Road"];

function createFixedRoute(): Route {
  const points = measurePoints(COMMUTE_PATH);
  const turns = deriveTurns(points).map((turn, index) => ({
    ...turn,
    instruction: `Turn ${turn.maneuver} onto ${STREET_NAMES[index]}`,
  }));
  return {
    name: null,
    points,
    isSparse: false,
    steps: [...turns, { offsetM: getLengthM(points), maneuver: "arrive", instruction: null }],
  };
}

/** Returns the same polyline and steps for any origin and destination. */
export const fakeRoutePlanner: RoutePlanner = { planRoute: async () => createFixedRoute() };
