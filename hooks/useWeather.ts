import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";

import { countDaysBetween } from "@/lib/dates/localDate";
import type { Coordinates } from "@/lib/geo/coordinates";

import { useAppInstance } from "./useAppInstance";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSettings } from "./useSettings";
import { useToday } from "./useToday";

const MAX_CACHE_AGE_DAYS = 14;

/**
 * The weather at the last known position. Until the source answers, and when it fails, that is the
 * cached value. It never shows a prompt or starts the receiver.
 */
export function useWeather() {
  const { services, settingsStore } = useAppInstance();
  const { location, weatherSource, logError } = services;
  const { lastWeather } = useSettings();
  const today = useToday();
  const { data: position } = useDatabaseQuery(["weatherPosition"], () =>
    location.getLastKnownPosition(),
  );

  async function refreshWeather(coordinates: Coordinates) {
    const weather = await weatherSource.getTodayWeather(coordinates, today);
    if (JSON.stringify(weather) !== JSON.stringify(lastWeather)) {
      await settingsStore.getState().updateSettings({ lastWeather: weather }).catch(logError);
    }
    return weather;
  }

  const { data, isError } = useQuery({
    queryKey: ["weather", position, today],
    queryFn: position ? () => refreshWeather(position) : skipToken,
    staleTime: "static",
    subscribed: useIsFocused(),
  });
  const weather = data === undefined ? lastWeather : data;
  const ageDays = weather ? countDaysBetween(weather.date, today) : 0;
  return {
    weather: ageDays > MAX_CACHE_AGE_DAYS ? null : weather,
    isCached: isError || position === null || ageDays !== 0,
    lacksPosition: position === null,
  };
}
