import climateRegions from "@/constants/climateRegions.json";
import type { LocalDate } from "@/lib/dates/localDate";
import { type Coordinates, getDistanceM, METRES_PER_DEGREE } from "@/lib/geo/coordinates";

import { type Weather, weatherSchema } from "./weather";

const MAX_REGION_DISTANCE_M = 1_000_000;

function findNearestRegion(position: Coordinates) {
  let nearestRegion = null;
  let nearestDistanceM = MAX_REGION_DISTANCE_M;
  for (const region of climateRegions) {
    if (Math.abs(region.lat - position.latitude) * METRES_PER_DEGREE > nearestDistanceM) continue;
    const distanceM = getDistanceM(position, { latitude: region.lat, longitude: region.lon });
    if (distanceM > nearestDistanceM) continue;
    nearestRegion = region;
    nearestDistanceM = distanceM;
  }
  return nearestRegion;
}

/**
 * The 1991–2020 normal for the month of `date`. Null when no region lies within 1,000 km.
 * Data: WMO Climatological Standard Normals (NOAA NCEI, doi:10.25921/800j-vn07) and modified
 * Copernicus ERA5-Land information (CC BY 4.0).
 */
export function findSeasonalWeather(position: Coordinates, date: LocalDate): Weather | null {
  const region = findNearestRegion(position);
  if (!region) return null;
  const monthIndex = new Date(date).getUTCMonth();
  return weatherSchema.parse({
    condition: region.conditions[monthIndex],
    temperatureC: region.meanTemperaturesC[monthIndex],
    date,
  });
}
