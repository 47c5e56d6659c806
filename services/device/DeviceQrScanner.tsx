import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from "expo-camera";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import type { QrScannerProps } from "../qrScanner";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function DeviceQrScanner({ onScan, onError }: QrScannerProps) {
  const lastTextRef = useRef<string | null>(null);

  // The camera reports a code for every frame that shows it.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (data === lastTextRef.current) return;
    lastTextRef.current = data;
    onScan(data);
  }

  return (
    <CameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
