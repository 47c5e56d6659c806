import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { describeRoom } from "@/components/ui/intercom/describeRoom";
import { DeniedPermissionNotice, FailureNotice } from "@/components/ui/intercom/IntercomNotices";
import { LobbyHero } from "@/components/ui/intercom/LobbyHero";
import { RiderNameRow } from "@/components/ui/intercom/RiderNameRow";
import { RoomCodeCard } from "@/components/ui/intercom/RoomCodeCard";
import { RoomCodeField } from "@/components/ui/intercom/RoomCodeField";
import { RoomSearch } from "@/components/ui/intercom/RoomSearch";
import { ScannerSheet } from "@/components/ui/intercom/ScannerSheet";
import { CompactTalkButton } from "@/components/ui/intercom/TalkButton";
import { Button, Column, Notice, Screen, ScrollContent, Text } from "@/components/ui/primitives";
import { useIntercomState } from "@/hooks/useIntercom";
import { useLobby } from "@/hooks/useLobby";
import { useLocalization } from "@/hooks/useLocalization";
import { MAX_MEMBER_COUNT } from "@/lib/intercom/limits";
import { ROOM_CODE_LENGTH } from "@/lib/intercom/roomCode";
import type { TourRoom } from "@/services/intercomTransport";

function RoomEntry({ lobby }: { lobby: ReturnType<typeof useLobby> }) {
  const { translate } = useLocalization();
  return (
    <Column gap="xl">
      <LobbyHero
        title={translate("intercom.lobby.headline")}
        caption={translate("intercom.lobby.caption", { maxCount: MAX_MEMBER_COUNT })}
        actionLabel={translate("intercom.lobby.create")}
        onAction={lobby.createRoom}
      />
      <Column gap="md">
        <Text role="heading" variant="heading">
          {translate("intercom.lobby.join")}
        </Text>
        <RoomCodeField value={lobby.code} onChange={lobby.changeCode} />
        {lobby.code.length === ROOM_CODE_LENGTH && (
          <Button
            label={translate("intercom.lobby.joinCode")}
            onPress={() => lobby.joinRoom(lobby.code)}
          />
        )}
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={translate("intercom.lobby.scan")}
          onPress={lobby.openScanner}
        />
        <RiderNameRow />
        <Notice icon="lightbulb-outline" message={translate("intercom.lobby.tip")} />
      </Column>
    </Column>
  );
}

function OpenRoomSummary({ room }: { room: TourRoom }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <>
      <LobbyHero
        title={translate("intercom.roomOpen")}
        caption={describeRoom(room, translate)}
        actionLabel={translate("intercom.lobby.return")}
        onAction={() => navigation.navigate("TourRoom")}
      />
      <CompactTalkButton />
      <RoomCodeCard code={room.code} />
      <Notice icon="headset" message={translate("intercom.lobby.openTip")} />
    </>
  );
}

export function LobbyScreen() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const state = useIntercomState();
  const lobby = useLobby();
  const { deniedPermission } = lobby;
  const failure = state.status === "idle" && !deniedPermission ? state.failure : null;

  useEffect(() => {
    if (state.status === "open" && navigation.isFocused()) navigation.navigate("TourRoom");
  }, [navigation, state.status]);

  return (
    <Screen kind="tab" title={translate("intercom.title")}>
      {/* A new key resets the scroll position, which brings a new notice into view. */}
      <ScrollContent key={deniedPermission ?? failure ?? state.status}>
        {deniedPermission && <DeniedPermissionNotice permission={deniedPermission} />}
        {failure && <FailureNotice failure={failure} />}
        {state.status === "idle" && <RoomEntry lobby={lobby} />}
        {state.status === "searching" && <RoomSearch {...state} />}
        {state.status === "open" && <OpenRoomSummary room={state.room} />}
      </ScrollContent>
      {lobby.isScannerOpen && (
        <ScannerSheet onCodeScanned={lobby.changeCode} onClose={lobby.closeScanner} />
      )}
    </Screen>
  );
}
