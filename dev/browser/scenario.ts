const SCENARIOS = ["sample", "empty", "fleet", "offline", "denied", "broken"] as const;

/**
 * - sample: three vehicles with two years of history
 * - empty: the first run
 * - fleet: 100 vehicles and 50,000 fill-ups
 * - offline: the sample, with failing weather, station and routing sources
 * - denied: the sample, with every permission refused
 * - broken: a database that cannot be opened
 */
export type Scenario = (typeof SCENARIOS)[number];

export function getUrlParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function getScenario(): Scenario {
  const name = getUrlParameter("scenario") ?? "sample";
  const scenario = SCENARIOS.find((candidate) => candidate === name);
  if (!scenario)
    throw new Error(`Unknown scenario "${name}"; expected one of ${SCENARIOS.join(", ")}`);
  return scenario;
}
