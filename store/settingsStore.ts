import { createStore } from "zustand";

import { saveSettings } from "@/commands/settings";
import type { Settings } from "@/lib/settings/settings";
import type { Services } from "@/services/services";

interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. If they cannot be stored, reverts them and rejects. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(services: Services, initialSettings: Settings) {
  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,
    async updateSettings(changes) {
      const previousSettings = get().settings;
      const settings = { ...previousSettings, ...changes };
      set({ settings });
      try {
        await saveSettings(services, settings);
      } catch (error) {
        set({ settings: previousSettings });
        throw error;
      }
    },
  }));
}
