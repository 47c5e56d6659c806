import type { ComponentType } from "react";

import type { DatePickerProps } from "./datePicker";
import type { MapViewProps } from "./map";
import type { QrScannerProps } from "./qrScanner";

/** Views that exist only as native code, handed to the app by its entry point. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
