import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Column, Row, Sheet, Text } from "@/components/ui/primitives";
import { radii } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { encodeQrText, formatRoomCode } from "@/lib/intercom/roomCode";

import { QrCode } from "./QrCode";

function RoomQrCode({ code, size }: { code: string; size: number }) {
  const { translate } = useLocalization();
  return (
    <View
      accessible
      role="img"
      aria-label={translate("intercom.room.qrLabel", { code: formatRoomCode(code) })}
      style={styles.qrCode}
    >
      <QrCode text={encodeQrText(code)} size={size} />
    </View>
  );
}

/** The room's code and QR code. A press enlarges them in a sheet. */
export function RoomCodeCard({ code }: { code: string }) {
  const { translate } = useLocalization();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const formattedCode = formatRoomCode(code);
  const closeSheet = () => setIsEnlarged(false);

  return (
    <>
      <Card
        aria-label={translate("intercom.room.showQr", { code: formattedCode })}
        onPress={() => setIsEnlarged(true)}
      >
        <Row gap="md">
          <Column flex={1}>
            <Text variant="overline" color="onSurfaceVariant">
              {translate("intercom.room.code")}
            </Text>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
              {formattedCode}
            </Text>
          </Column>
          <RoomQrCode code={code} size={76} />
        </Row>
      </Card>
      {isEnlarged && (
        <Sheet title={translate("intercom.room.invite")} onClose={closeSheet}>
          <Column gap="sm" align="center">
            <RoomQrCode code={code} size={264} />
            <Text variant="display" style={styles.code}>
              {formattedCode}
            </Text>
            <Text color="onSurfaceVariant" align="center">
              {translate("intercom.room.inviteHint")}
            </Text>
          </Column>
          <Button variant="secondary" label={translate("common.done")} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: { overflow: "hidden", borderRadius: radii.field },
  code: { letterSpacing: 2 },
});
