import { useCallback } from "react";

import type { CommandContext } from "@/commands/context";
import type { Services } from "@/services/services";

import { useAppInstance } from "./useAppInstance";
import { useLocalization } from "./useLocalization";

/**
 * Binds `command` to the running app. Afterwards every query is stale: most figures depend on
 * several tables, and only the focused screen reads again.
 */
export function useCommand<Args extends unknown[], Result>(
  command: (context: CommandContext & Services, ...args: Args) => Result | Promise<Result>,
): (...args: Args) => Promise<Result> {
  const { services, database, queryClient, settingsStore } = useAppInstance();
  const localization = useLocalization();

  return useCallback(
    async (...args) => {
      const { settings } = settingsStore.getState();
      try {
        return await command({ ...services, ...localization, database, settings }, ...args);
      } finally {
        void queryClient.invalidateQueries();
      }
    },
    [command, database, localization, queryClient, services, settingsStore],
  );
}
