import { StyleSheet, View } from "react-native";

import { Icon, playHaptic, Text, Touchable } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { type ColorRole, radii, spacing, tones, touchTargets } from "@/constants/theme";
import { useTourRoom } from "@/hooks/useIntercom";
import { useLocalization } from "@/hooks/useLocalization";
import { usePushToTalk } from "@/hooks/usePushToTalk";
import { useSettings } from "@/hooks/useSettings";
import { useTheme } from "@/hooks/useTheme";
import type { TalkStatus } from "@/services/intercomTransport";

/** How far a gloved thumb can slide off the button without ending the transmission. */
const PRESS_RETENTION_OFFSET = 80;
/** Fractions of the round button's outer diameter. */
const RING_WIDTH_RATIO = 0.05;
const ICON_SIZE_RATIO = 0.28;

const APPEARANCES: Record<
  TalkStatus,
  { icon: IconName; background: ColorRole; foreground: ColorRole }
> = {
  idle: { icon: "microphone", background: "brand", foreground: "onBrand" },
  talking: { icon: "waveform", background: "highlight", foreground: "onHighlight" },
  busy: { icon: "account-voice", ...tones.warning },
  timedOut: { icon: "timer-off-outline", ...tones.warning },
  captureFailed: { icon: "microphone-off", ...tones.danger },
  interrupted: { icon: "microphone-off", ...tones.neutral },
};

interface TalkButtonProps {
  talkStatus: TalkStatus;
  shape: "round" | "bar";
  iconSize: number;
}

function TalkButton({ talkStatus, shape, iconSize }: TalkButtonProps) {
  const { translate } = useLocalization();
  const { colors } = useTheme();
  const { talkMode } = useSettings();
  const { onPressIn, ...pressHandlers } = usePushToTalk(talkStatus);
  const { icon, background, foreground } = APPEARANCES[talkStatus];
  const label =
    talkStatus === "idle" || talkStatus === "talking"
      ? translate(`intercom.talk.${talkMode}.${talkStatus}`)
      : translate(`intercom.talk.${talkStatus}`);

  return (
    <Touchable
      {...pressHandlers}
      onPressIn={() => {
        playHaptic("medium");
        onPressIn?.();
      }}
      aria-label={label}
      disabled={talkStatus === "interrupted"}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.button, styles[shape], { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
      <Text variant="heading" color={foreground} align="center" selectable={false}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundTalkButton({
  talkStatus,
  diameter,
}: Pick<TalkButtonProps, "talkStatus"> & { diameter: number }) {
  const backgroundColor = useTheme().colors[APPEARANCES[talkStatus].background];
  const ringWidth = diameter * RING_WIDTH_RATIO;
  return (
    <View style={{ width: diameter, height: diameter, padding: 2 * ringWidth }}>
      <View style={[styles.ring, { backgroundColor, inset: 0 }]} />
      <View style={[styles.ring, { backgroundColor, inset: ringWidth }]} />
      <TalkButton talkStatus={talkStatus} shape="round" iconSize={diameter * ICON_SIZE_RATIO} />
    </View>
  );
}

/** A full-width push-to-talk bar for other screens. Renders nothing without an open room. */
export function CompactTalkButton() {
  const room = useTourRoom();
  return room && <TalkButton talkStatus={room.talkStatus} shape="bar" iconSize={28} />;
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.md },
  round: { flex: 1, gap: spacing.xs, borderRadius: radii.full },
  bar: {
    minHeight: touchTargets.road,
    flexDirection: "row",
    gap: spacing.sm,
    borderRadius: radii.full,
  },
  ring: { position: "absolute", opacity: 0.12, borderRadius: radii.full },
});
