import type { CommandContext } from "@/commands/context";
import { saveSettings } from "@/commands/settings";
import { saveStationCache } from "@/commands/stationCache";
import { reportPrice, retainStation, saveStation } from "@/commands/stations";
import { fuelEntries } from "@/db/schema/fuel";
import { addDays, toLocalDate } from "@/lib/dates/localDate";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { filterStationsWithin, type Station } from "@/lib/stations/station";
import { findSeasonalWeather } from "@/lib/weather/seasonalWeather";
import { eq } from "drizzle-orm";

import { type Junction, locateGridPoint } from "./town";

const MS_PER_HOUR = 3_600_000;
const HOME = locateGridPoint(0, 0);
const PUMP_FUELS: DispensedFuel[] = ["petrol", "octane", "diesel"];

function defineStation(
  name: string | null,
  junction: Junction,
  kinds: DispensedFuel[],
  address: string | null = null,
): Station {
  return {
    id: `town-${junction.join(":")}`,
    name,
    ...locateGridPoint(...junction),
    kinds,
    address,
  };
}

const CITY_FUEL = defineStation("City Fuel", [2, 1.6], PUMP_FUELS, "14 Mill Road");
const NORTHGATE = defineStation("Northgate", [-1, 1.7], [...PUMP_FUELS, "lpg"], "2 Northgate");
const HARBOUR_ROAD = defineStation("Harbour Road", [2.8, -2], PUMP_FUELS, "88 Harbour Road");
const FAST_CHARGE = defineStation("Ring Road Fast Charge", [-2.2, -1], ["electric"], "Ring Road");
const CANAL_SERVICES = defineStation("Canal Services", [-3, -1.8], PUMP_FUELS, "Canal Bank");

/** The development station set: the generated town, and one station in Bengaluru. */
export const SAMPLE_STATIONS: Station[] = [
  {
    id: "s1",
    name: "City Fuel",
    latitude: 12.97,
    longitude: 77.59,
    kinds: ["petrol", "diesel"],
    address: null,
  },
  CITY_FUEL,
  NORTHGATE,
  HARBOUR_ROAD,
  FAST_CHARGE,
  CANAL_SERVICES,
  defineStation(null, [-0.6, -3], []),
  defineStation("Market Square Chargers", [1, 2.4], ["electric"], "Market Square"),
  defineStation("Westside Autogas", [-3.3, 1], ["petrol", "lpg", "cng"], "Depot Lane"),
  defineStation("Westside Supermarket Filling Station 24h", [-3, 1.5], PUMP_FUELS),
  defineStation("Ring Road East", [6, 0.5], PUMP_FUELS, "Ring Road"),
  defineStation("Truck Stop", [6, 1.2], ["diesel", "cng"], "Ring Road"),
  defineStation("Station Street Garage", [5, 6], []),
  defineStation("Business Park Chargers", [8.5, 9], ["electric"]),
  defineStation("Airport Services", [11, 24], [...PUMP_FUELS, "electric"], "Airport Road"),
  defineStation("Lakeside Fuels", [-6, -18], ["petrol", "diesel"]),
];

const SAMPLE_REPORTS: [Station, DispensedFuel, unitPrice: number, ageHours: number][] = [
  [NORTHGATE, "petrol", 1.749, 2],
  [NORTHGATE, "diesel", 1.689, 2],
  [NORTHGATE, "lpg", 0.949, 1100],
  [CITY_FUEL, "diesel", 1.719, 30],
  [HARBOUR_ROAD, "petrol", 1.819, 144],
  [CANAL_SERVICES, "petrol", 1.699, 1500],
  [FAST_CHARGE, "electric", 0.55, 50],
];

/** Links the sample fill-ups to stations by name, and adds price reports. */
export function insertSampleStations(context: CommandContext): void {
  const homeCharger = defineStation("Home", [0.05, 0], ["electric"]);
  saveStation(context, homeCharger);
  for (const station of [CITY_FUEL, NORTHGATE, HARBOUR_ROAD, FAST_CHARGE, homeCharger]) {
    retainStation(context, station);
    context.database
      .update(fuelEntries)
      .set({ stationId: station.id })
      .where(eq(fuelEntries.stationName, station.name ?? ""))
      .run();
  }
  for (const [station, fuelType, unitPrice, ageHours] of SAMPLE_REPORTS) {
    const time = new Date(context.clock.getNow().getTime() - ageHours * MS_PER_HOUR);
    const clock = { getNow: () => time };
    reportPrice({ ...context, clock }, station, { fuelType, unitPrice, cngUnit: "kg" });
  }
}

/** Caches a search around Home. */
export function cacheSampleStations(context: CommandContext): Promise<void> {
  const results = filterStationsWithin(SAMPLE_STATIONS, { center: HOME, radiusM: 5000 });
  return saveStationCache(context, HOME, results);
}

/** Caches yesterday's weather at Home. */
export function cacheSampleWeather(context: CommandContext): Promise<void> {
  const lastWeather = findSeasonalWeather(HOME, addDays(toLocalDate(context.clock.getNow()), -1));
  return saveSettings(context, { ...context.settings, lastWeather });
}
