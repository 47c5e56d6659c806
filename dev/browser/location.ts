import { getLengthM, getPointAt, measurePoints } from "@/lib/guidance/route";
import type { Fix } from "@/lib/trips/trace";
import type { LocationService } from "@/services/location";
import { createFakeLocation } from "@/test/fakes/fakeLocation";

import { getUrlParameter, type Scenario } from "./scenario";
import { COMMUTE_PATH } from "../sample/town";

const FIX_INTERVAL_MS = 1000;
const SPEED_MPS = 14;

/**
 * Replays a generated drive to the office and back, in real time, while a trip is recording.
 * The URL parameter `gps=weak` makes its fixes inaccurate, and `gps=none` withholds them.
 */
export function createBrowserLocation(scenario: Scenario): LocationService {
  const location = createFakeLocation();
  const signal = getUrlParameter("gps");
  const roundTrip = measurePoints([...COMMUTE_PATH, ...[...COMMUTE_PATH].reverse()]);
  let offsetM = 0;
  let nextFixTimeMs = 0;

  location.state.position = getPointAt(roundTrip, offsetM);
  if (scenario !== "empty")
    location.state.permission = scenario === "denied" ? "denied" : "granted";

  // A throttled timer delivers the missed seconds as one batch, as a phone does.
  window.setInterval(() => {
    if (!location.state.isTracking || signal === "none") return;
    const fixes: Fix[] = [];
    for (; nextFixTimeMs <= Date.now(); nextFixTimeMs += FIX_INTERVAL_MS) {
      location.state.position = getPointAt(roundTrip, offsetM);
      fixes.push({
        ...location.state.position,
        timeMs: nextFixTimeMs,
        accuracyM: signal === "weak" ? 120 : 5,
        speedMps: SPEED_MPS,
      });
      offsetM = (offsetM + SPEED_MPS) % getLengthM(roundTrip);
    }
    void location.emitFixes(fixes);
  }, FIX_INTERVAL_MS);

  return {
    ...location,
    async startTracking() {
      if (!location.state.isTracking) nextFixTimeMs = Date.now();
      await location.startTracking();
    },
    openInMapsApp: async () => window.alert("On a phone, this opens the maps app."),
  };
}
