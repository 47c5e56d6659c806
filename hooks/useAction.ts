import { useRef, useState } from "react";

import { useErrorReporter, useErrorToast } from "./useErrorToast";

type Action = () => Promise<unknown>;

function useExclusiveAction(onError: (error: unknown) => void) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two presses within one render through.
  const isLockedRef = useRef(false);

  async function runAction(action: Action): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      onError(error);
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}

/**
 * Runs the asynchronous work behind a press. A press during a running action is ignored, and a
 * failure is shown in a toast.
 */
export function useAction() {
  return useExclusiveAction(useErrorToast());
}

/** Like `useAction`, for a screen that shows `failureCause` itself until the next attempt. */
export function useInlineAction() {
  const reportError = useErrorReporter();
  const [failureCause, setFailureCause] = useState<string | null>(null);
  const { runAction, isRunning } = useExclusiveAction((error) =>
    setFailureCause(reportError(error)),
  );
  return {
    isRunning,
    failureCause,
    runAction(action: Action) {
      setFailureCause(null);
      return runAction(action);
    },
  };
}
