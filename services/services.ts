import type { Database } from "@/db/database";
import type { DeviceLocale } from "@/lib/settings/unitSettings";

import type { Clock } from "./clock";
import type { DatabaseFiles } from "./databaseFiles";
import type { FilePicker } from "./filePicker";
import type { FileStore } from "./fileStore";
import type { IntercomPermissions } from "./intercomPermissions";
import type { IntercomTransport } from "./intercomTransport";
import type { KeyValueStore } from "./keyValueStore";
import type { LocationService } from "./location";
import type { Notifier } from "./notifier";
import type { PdfPrinter } from "./pdfPrinter";
import type { PhotoPicker } from "./photoPicker";
import type { ReceiptReader } from "./receiptReader";
import type { RoutePlanner } from "./routePlanner";
import type { Sharing } from "./sharing";
import type { Speech } from "./speech";
import type { StationSource } from "./stationSource";
import type { WeatherSource } from "./weatherSource";

/** Everything that the app needs from the phone, handed to it by its entry point. */
export interface Services {
  /** Resolves to the app's single migrated connection. After a failure it can be called again. */
  openDatabase(): Promise<Database>;
  databaseFiles: DatabaseFiles;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  notifier: Notifier;
  pdfPrinter: PdfPrinter;
  receiptReader: ReceiptReader;
  sharing: Sharing;
  location: LocationService;
  /** Null when the build has no planner. */
  routePlanner: RoutePlanner | null;
  stationSource: StationSource;
  weatherSource: WeatherSource;
  speech: Speech;
  intercom: IntercomTransport;
  intercomPermissions: IntercomPermissions;
  clock: Clock;
  locale: DeviceLocale;
  appVersion: string;
  generateId(): string;
  openSystemSettings(): Promise<void>;
  /** Writes an unexpected failure to the device log. Nothing leaves the phone. */
  logError(error: unknown): void;
}
