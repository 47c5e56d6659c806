import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, OptionSheet, Row } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import type { AudioRoute } from "@/services/intercomDevice";
import type { TourRoom } from "@/services/intercomTransport";

const ROUTE_ICONS: Record<AudioRoute["kind"], IconName> = {
  speaker: "cellphone-sound",
  wired: "headset",
  bluetooth: "bluetooth-audio",
};

/** The mute button, and the current audio route with its picker. */
export function AudioControls({ room }: { room: TourRoom }) {
  const { intercom } = useServices();
  const { translate } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = room.audioRoutes.map(({ id, kind, name }) => ({
    value: id,
    label: name || translate(`intercom.routes.${kind}`),
    icon: ROUTE_ICONS[kind],
  }));
  const activeOption = options.find(({ value }) => value === room.activeRouteId);

  return (
    <Row gap="sm" align="stretch">
      <Button
        size="road"
        variant={room.isMuted ? "danger" : "secondary"}
        icon="volume-off"
        label={translate(room.isMuted ? "intercom.room.unmute" : "intercom.room.mute")}
        onPress={() => intercom.setMuted(!room.isMuted)}
        style={styles.muteButton}
      />
      <Button
        size="road"
        variant="secondary"
        icon={activeOption?.icon}
        label={activeOption?.label ?? translate("intercom.routes.title")}
        onPress={() => setIsPickerOpen(true)}
        style={styles.routeButton}
      />
      {isPickerOpen && (
        <OptionSheet
          label={translate("intercom.routes.title")}
          options={options}
          value={activeOption?.value ?? ""}
          onChange={intercom.setAudioRoute}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  muteButton: { minWidth: 124 },
  routeButton: { flex: 1 },
});
