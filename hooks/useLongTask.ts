import { useEffect, useRef, useState } from "react";

import { CancelledError, type TaskControl } from "@/lib/async/progress";
import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";

import { useInlineAction } from "./useAction";

/** Runs one task with progress. Leaving the screen cancels it. */
export function useLongTask() {
  const { runAction, failureCause } = useInlineAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelTask = () => controllerRef.current?.abort();
  useEffect(() => cancelTask, []);

  const runTask = (task: (control: TaskControl) => Promise<void>) =>
    runAction(async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      try {
        await yieldToEventLoop();
        await task({ signal, onProgress: setProgress });
      } catch (error) {
        if (!(error instanceof CancelledError)) throw error;
      } finally {
        setProgress(null);
      }
    });

  return { runTask, cancelTask, progress, failureCause };
}
