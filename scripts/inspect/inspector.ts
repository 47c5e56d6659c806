import type { DeviceLocale, UnitSettings } from "@/lib/settings/unitSettings";

/** The command-line flags, as the app's locale and settings. */
export interface InspectOptions {
  locale: DeviceLocale;
  settings: UnitSettings;
}

/** Resolves to the object to print for `filePath`. Rejects when the file is refused. */
export type Inspector = (filePath: string, options: InspectOptions) => Promise<object>;
