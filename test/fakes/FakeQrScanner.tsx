import { TextInput } from "react-native";

import type { QrScannerProps } from "@/services/qrScanner";

/** Scans the text that is typed into it. */
export function FakeQrScanner({ onScan }: QrScannerProps) {
  return <TextInput aria-label="QR scanner" onChangeText={onScan} />;
}
