import { useStore } from "zustand";

import type { Settings } from "@/lib/settings/settings";

import { useAppInstance } from "./useAppInstance";
import { useErrorToast } from "./useErrorToast";

export function useSettings(): Settings {
  return useStore(useAppInstance().settingsStore, (state) => state.settings);
}

/** Returns a function that changes settings. A failure to store them is shown in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useStore(useAppInstance().settingsStore, (state) => state.updateSettings);
  const showErrorToast = useErrorToast();
  return (changes) => void updateSettings(changes).catch(showErrorToast);
}
