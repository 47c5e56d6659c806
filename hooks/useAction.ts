import { useRef, useState } from "react";

import { useErrorToast } from "./useErrorToast";

/**
 * Runs the asynchronous work behind a press. A press during a running action is ignored, and a
 * failure is shown in a toast.
 */
export function useAction() {
  const showErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two presses within one render through.
  const isLockedRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
