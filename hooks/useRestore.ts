import { useState } from "react";

import { restoreBackup, type RestorePreview } from "@/commands/backup/restoreBackup";
import migrations from "@/db/migrations/migrations";

import { useAppInstance } from "./useAppInstance";
import { useCommand } from "./useCommand";
import { useLongTask } from "./useLongTask";

interface RestoreQuestion {
  preview: RestorePreview;
  answerQuestion: (isConfirmed: boolean) => void;
  isConfirmed: boolean;
}

/** The steps of a restore: pick a file, check it, ask, and replace. */
export function useRestore(onRestored: () => void) {
  const { services, settingsStore, queryClient } = useAppInstance();
  const { runTask, ...taskState } = useLongTask();
  const runRestore = useCommand(restoreBackup);
  const [question, setQuestion] = useState<RestoreQuestion | null>(null);

  function askUser(preview: RestorePreview, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      function answerQuestion(isConfirmed: boolean) {
        setQuestion({ preview, answerQuestion, isConfirmed });
        resolve(isConfirmed);
      }
      if (signal.aborted) resolve(false);
      signal.addEventListener("abort", () => resolve(false));
      setQuestion({ preview, answerQuestion, isConfirmed: false });
    });
  }

  const startRestore = () =>
    runTask(async (control) => {
      const file = await services.filePicker.pickFile();
      if (!file) return;
      const confirmRestore = (preview: RestorePreview) => askUser(preview, control.signal);
      const settings = await runRestore(file, { ...control, migrations, confirmRestore }).finally(
        () => setQuestion(null),
      );
      if (!settings) return;
      settingsStore.setState({ settings });
      queryClient.removeQueries({ type: "inactive" });
      onRestored();
    });

  return { ...taskState, question, startRestore };
}
