import type { WeatherSource } from "@/services/weatherSource";

/** A "slow" source never answers. */
type Behavior = "answering" | "failing" | "slow";

/** Reports frost at 2 °C everywhere. */
export function createFakeWeatherSource(behavior: Behavior = "answering") {
  const state = { behavior };
  const source: WeatherSource = {
    async getTodayWeather(_position, today) {
      if (state.behavior === "failing") throw new Error("The fake weather source is unavailable");
      if (state.behavior === "slow") await new Promise(() => {});
      return { condition: "frost", temperatureC: 2, date: today };
    },
  };
  return { ...source, state };
}
