import { useSyncExternalStore } from "react";

import type { IntercomState, TourRoom } from "@/services/intercomTransport";

import { useServices } from "./useAppInstance";

/** `select` must return a primitive or a part of the state, not a new object. */
function useIntercomSelector<Value>(select: (state: IntercomState) => Value): Value {
  const { intercom } = useServices();
  return useSyncExternalStore(intercom.addListener, () => select(intercom.getState()));
}

export function useIntercomState(): IntercomState {
  return useIntercomSelector((state) => state);
}

export function useTourRoom(): TourRoom | null {
  return useIntercomSelector((state) => (state.status === "open" ? state.room : null));
}

export function useIsRoomOpen(): boolean {
  return useIntercomSelector((state) => state.status === "open");
}
