import type { LocalDate } from "@/lib/dates/localDate";
import type { Coordinates } from "@/lib/geo/coordinates";
import { findSeasonalWeather } from "@/lib/weather/seasonalWeather";
import type { Weather } from "@/lib/weather/weather";

export interface WeatherSource {
  /** Resolves to null when the source does not cover `position`. */
  getTodayWeather(position: Coordinates, today: LocalDate): Promise<Weather | null>;
}

export const seasonalWeatherSource: WeatherSource = {
  getTodayWeather: async (position, today) => findSeasonalWeather(position, today),
};
