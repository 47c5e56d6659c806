import { useWindowDimensions, View } from "react-native";

import { Card, Column, Icon, Row, Text } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/lib/text/joinDetails";
import type { Translate } from "@/locales";
import type { MemberSignal, RoomMember } from "@/services/intercomTransport";

/** Narrower screens give the avatar's space to the name. */
const MIN_WIDTH_FOR_AVATARS = 375;

const SIGNAL_ICONS: Record<MemberSignal, IconName> = {
  self: "cellphone",
  wifi: "wifi",
  bluetooth: "signal-cellular-3",
  relayed: "signal-cellular-2",
  weak: "signal-cellular-1",
  connecting: "signal-cellular-outline",
  lost: "signal-off",
};

function describeStatus({ isTalking, relayName, signal }: RoomMember, translate: Translate) {
  if (isTalking) return translate("intercom.member.talking");
  if (relayName !== null) return translate("intercom.member.via", { name: relayName });
  return translate(`intercom.signals.${signal}`);
}

function MemberTile({ member }: { member: RoomMember }) {
  const styles = useStyles();
  const { translate } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const { signal, isHost, isTalking } = member;
  const name = signal === "self" ? translate("intercom.member.you") : member.name;
  const status = describeStatus(member, translate);
  const nameColor = isTalking ? "onBrandContainer" : "onSurface";
  const signalColor = signal === "lost" || signal === "weak" ? "warning" : "onSurfaceVariant";
  const statusColor = isTalking ? "onBrandContainer" : signalColor;

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(name, isHost && translate("intercom.member.host"), status)}
      style={styles.cell}
    >
      <Card variant={isTalking ? "selected" : "outlined"} style={styles.tile}>
        {width / fontScale >= MIN_WIDTH_FOR_AVATARS && (
          <View style={styles.avatar}>
            <Text variant="label" color={nameColor} allowFontScaling={false}>
              {Array.from(member.name)[0]?.toUpperCase()}
            </Text>
          </View>
        )}
        <Column flex={1}>
          <Row gap="xs">
            <Text variant="label" color={nameColor} numberOfLines={1}>
              {name}
            </Text>
            {isHost && <Icon name="crown" size={14} color="warningOutline" />}
            <View style={styles.signal}>
              <Icon
                name={isTalking ? "waveform" : SIGNAL_ICONS[signal]}
                size={17}
                color={statusColor}
              />
            </View>
          </Row>
          <Text variant="caption" color={statusColor} numberOfLines={1}>
            {status}
          </Text>
        </Column>
      </Card>
    </View>
  );
}

export function MemberGrid({ members }: { members: RoomMember[] }) {
  const styles = useStyles();
  return (
    <Row wraps role="list" style={styles.grid}>
      {members.map((member) => (
        <MemberTile key={member.id} member={member} />
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  grid: { margin: -spacing.xs },
  cell: { width: "50%", padding: spacing.xs },
  tile: { flexDirection: "row", alignItems: "center", paddingHorizontal: 10, paddingVertical: 9 },
  avatar: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  signal: { marginStart: "auto" },
}));
