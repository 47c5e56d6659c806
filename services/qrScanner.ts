/** A camera preview that fills its parent. It needs the camera permission. */
export interface QrScannerProps {
  /** Called each time a different QR code comes into view. */
  onScan: (text: string) => void;
  onError: (error: Error) => void;
}
