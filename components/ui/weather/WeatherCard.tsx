import { requestCurrentPosition } from "@/commands/position";
import { Card, Column, Icon, Notice, Row, Text } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useLocationPermission } from "@/hooks/useLocation";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { useVehiclesByUse } from "@/hooks/useStations";
import { useToday } from "@/hooks/useToday";
import { useWeather } from "@/hooks/useWeather";
import { isTwoWheeler } from "@/lib/vehicles/vehicleTypes";
import type { Weather } from "@/lib/weather/weather";
import { formatWeather, getDailyTip } from "@/lib/weather/weatherText";

const CONDITION_ICONS = {
  rain: { name: "weather-pouring", color: "info" },
  heat: { name: "sun-thermometer-outline", color: "danger" },
  frost: { name: "snowflake", color: "info" },
  wind: { name: "weather-windy", color: "info" },
  fair: { name: "weather-partly-cloudy", color: "warningOutline" },
} as const;

/** The season's weather with a tip, an offer to turn on location, or nothing. */
export function WeatherCard() {
  const { weather, isCached, lacksPosition } = useWeather();
  const { isWeatherOfferDismissed } = useSettings();
  if (weather) return <WeatherSummary weather={weather} isCached={isCached} />;
  return lacksPosition && !isWeatherOfferDismissed && <LocationOffer />;
}

function WeatherSummary({ weather, isCached }: { weather: Weather; isCached: boolean }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const { locale } = useServices();
  const today = useToday();
  const vehicle = useVehiclesByUse().data?.[0];
  const audience = vehicle && isTwoWheeler(vehicle.type) ? "rider" : "driver";
  return (
    <Card variant="filled">
      <Row accessible gap="md">
        <Icon {...CONDITION_ICONS[weather.condition]} size={28} />
        <Column flex={1}>
          <Text variant="label">{formatWeather(localization, weather, locale.regionCode)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {getDailyTip(translate, weather.condition, audience, today)}
          </Text>
          {isCached && (
            <Text variant="caption" color="warning">
              {translate("weather.cached", { date: formatter.formatDayAndMonth(weather.date) })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function LocationOffer() {
  const { translate } = useLocalization();
  const { openSystemSettings } = useServices();
  const { runAction } = useAction();
  const updateSettings = useUpdateSettings();
  const requestPosition = useCommand(requestCurrentPosition);
  const isDenied = useLocationPermission().status === "denied";
  return (
    <Notice
      icon="weather-partly-cloudy"
      title={translate("weather.offer.title")}
      message={translate("weather.offer.message")}
      action={{
        label: translate(isDenied ? "common.openSettings" : "weather.offer.action"),
        onPress: () => runAction(isDenied ? openSystemSettings : requestPosition),
      }}
      onDismiss={() => updateSettings({ isWeatherOfferDismissed: true })}
    />
  );
}
