import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AudioControls } from "@/components/ui/intercom/AudioControls";
import { formatRiderCount } from "@/components/ui/intercom/describeRoom";
import { FailureNotice } from "@/components/ui/intercom/IntercomNotices";
import { MemberGrid } from "@/components/ui/intercom/MemberGrid";
import { RoomCodeCard } from "@/components/ui/intercom/RoomCodeCard";
import { RoomHeader } from "@/components/ui/intercom/RoomHeader";
import { RoundTalkButton } from "@/components/ui/intercom/TalkButton";
import {
  Column,
  Notice,
  Screen,
  ScreenFooter,
  Section,
  TextButton,
} from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import { useTourRoom } from "@/hooks/useIntercom";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";

/** The talk button's diameter as a fraction of the window height. */
const TALK_BUTTON_RATIO = 0.28;

function TalkModeButton() {
  const { translate } = useLocalization();
  const updateSettings = useUpdateSettings();
  const nextMode = useSettings().talkMode === "hold" ? "toggle" : "hold";
  return (
    <TextButton
      icon="swap-horizontal"
      label={translate(`intercom.talk.${nextMode}.switchTo`)}
      onPress={() => updateSettings({ talkMode: nextMode })}
    />
  );
}

export function TourRoomScreen() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { height } = useWindowDimensions();
  const room = useTourRoom();
  const isClosed = room === null;
  // A gloved rider cannot unlock a phone on the handlebar.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isClosed) navigation.navigate("Tabs", { screen: "Intercom" }, { pop: true });
  }, [isClosed, navigation]);

  if (!room) return null;
  return (
    <Screen>
      <RoomHeader room={room} />
      <ScrollView contentContainerStyle={styles.content}>
        {!room.isBluetoothEnabled && <FailureNotice failure="bluetoothOff" />}
        {room.talkStatus === "interrupted" && (
          <Notice
            tone="warning"
            icon="phone-in-talk-outline"
            title={translate("intercom.talk.interruptedTitle")}
            message={translate("intercom.talk.interruptedMessage")}
          />
        )}
        <RoomCodeCard code={room.code} />
        <Section title={formatRiderCount(room.members, translate)}>
          <MemberGrid members={room.members} />
        </Section>
        {room.members.length === 1 && (
          <Notice icon="account-plus-outline" message={translate("intercom.room.waiting")} />
        )}
      </ScrollView>
      <ScreenFooter>
        <Column align="center">
          <RoundTalkButton talkStatus={room.talkStatus} diameter={height * TALK_BUTTON_RATIO} />
          <TalkModeButton />
        </Column>
        <AudioControls room={room} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
