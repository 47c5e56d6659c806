import { useNavigation } from "@react-navigation/native";

import { IconButton, Row, Text, TextButton } from "@/components/ui/primitives";
import { radii, spacing } from "@/constants/theme";
import { useServices } from "@/hooks/useAppInstance";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { formatRoomCode } from "@/lib/intercom/roomCode";
import type { TourRoom } from "@/services/intercomTransport";

/** Unlike a modal's close button, the chevron only hides the screen: the room stays open. */
export function RoomHeader({ room }: { room: TourRoom }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { intercom } = useServices();
  const { translate } = useLocalization();
  const { requestConfirmation } = useDialog();

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate("intercom.room.leaveTitle"),
      message:
        room.members.length > 1
          ? translate("intercom.room.leaveMessage", { code: formatRoomCode(room.code) })
          : translate("intercom.room.leaveLastMessage"),
      confirmLabel: translate("intercom.room.leaveConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) intercom.leaveRoom();
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Row flex={1}>
        <IconButton
          icon="chevron-down"
          label={translate("intercom.room.minimize")}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {translate("intercom.room.title")}
      </Text>
      <Row flex={1} justify="flex-end">
        <TextButton
          color="danger"
          label={translate("intercom.room.leave")}
          onPress={confirmLeave}
          style={styles.leaveButton}
        />
      </Row>
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  leaveButton: {
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.dangerContainer,
  },
}));
