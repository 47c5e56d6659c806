import { Button, Column } from "@/components/ui/primitives";
import { encodeQrText } from "@/lib/intercom/roomCode";
import type { QrScannerProps } from "@/services/qrScanner";

import { NEARBY_ROOM_CODE } from "../sample/intercom";

/** Stands in for the camera: each button presents one QR code. */
export function BrowserQrScanner({ onScan }: QrScannerProps) {
  return (
    <Column flex={1} gap="sm" align="center" justify="center">
      <Button label="Show a room" onPress={() => onScan(encodeQrText(NEARBY_ROOM_CODE))} />
      <Button variant="secondary" label="Show a menu" onPress={() => onScan("Lunch menu")} />
    </Column>
  );
}
