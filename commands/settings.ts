import { pendingSettings } from "@/db/schema/backup";
import { getDefaultSettings, type Settings, settingsSchema } from "@/lib/settings/settings";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";

const SETTINGS_KEY = "settings";

/**
 * Reads the stored settings. Missing or unparsable settings give the locale's defaults, so the
 * user is asked for their units again; records are stored unit-free and are not affected.
 */
export async function loadSettings({
  keyValueStore,
  locale,
  logError,
}: Pick<Services, "keyValueStore" | "locale" | "logError">): Promise<Settings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  if (json === null) return getDefaultSettings(locale);
  try {
    return settingsSchema.parse(JSON.parse(json));
  } catch (error) {
    logError(error);
    return getDefaultSettings(locale);
  }
}

export function saveSettings(
  { keyValueStore }: Pick<Services, "keyValueStore">,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Stores the settings that a committed restore left in the database. */
export async function applyPendingSettings({
  database,
  keyValueStore,
}: Pick<CommandContext, "database" | "keyValueStore">): Promise<void> {
  const pending = database.select().from(pendingSettings).get();
  if (!pending) return;
  await keyValueStore.setItem(SETTINGS_KEY, pending.json);
  database.delete(pendingSettings).run();
}
