import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { type LocalDate, toLocalDate } from "@/lib/dates/localDate";

import { useServices } from "./useAppInstance";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** The current date, read at each render and when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => toLocalDate(clock.getNow()));
}
