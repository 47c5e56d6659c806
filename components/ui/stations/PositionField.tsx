import { useState } from "react";
import { View } from "react-native";

import { requestCurrentPosition } from "@/commands/position";
import { Button, Section, TextField } from "@/components/ui/primitives";
import { radii } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { formatCoordinates, parseCoordinatePair } from "@/lib/geo/coordinateText";
import type { MapFocus, MapMarker } from "@/services/map";

const MAP_SPAN_M = 500;

interface PositionFieldProps {
  /** A latitude and longitude as text. */
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

function createFocus(text: string): MapFocus | null {
  const point = parseCoordinatePair(text);
  return point && { points: [point], minSpanM: MAP_SPAN_M };
}

/** Takes a position from a tap on the map, from the receiver, or as typed coordinates. */
export function PositionField({ value, error, onChange }: PositionFieldProps) {
  const styles = useStyles();
  const { MapView } = useAppInstance().nativeViews;
  const { translate } = useLocalization();
  const { runAction, isRunning } = useAction();
  const requestPosition = useCommand(requestCurrentPosition);
  // Not derived from `value`, because a tap moves the pin without moving the camera.
  const [focus, setFocus] = useState(() => createFocus(value));
  const title = translate("stations.form.position");
  const coordinates = parseCoordinatePair(value);
  const markers: MapMarker[] = coordinates
    ? [
        {
          id: "pin",
          coordinates,
          icon: "gas-station",
          isHighlighted: true,
          accessibilityLabel: title,
        },
      ]
    : [];

  function changeAndFocus(text: string) {
    onChange(text);
    setFocus(createFocus(text) ?? focus);
  }

  return (
    <Section title={title} detail={focus ? translate("stations.form.positionHint") : undefined}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={translate("stations.form.map")}
          focus={focus}
          markers={markers}
          onPress={(point) => onChange(formatCoordinates(point))}
        />
      </View>
      <TextField
        label={translate("stations.form.coordinates")}
        placeholder={translate("stations.form.coordinatesPlaceholder")}
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={changeAndFocus}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={translate("stations.form.usePosition")}
        isBusy={isRunning}
        onPress={() =>
          runAction(async () => changeAndFocus(formatCoordinates(await requestPosition())))
        }
      />
    </Section>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  map: {
    height: 230,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    overflow: "hidden",
  },
}));
