import { useCallback } from "react";
import { toast } from "sonner-native";

import { describeError, UserFacingError } from "@/lib/errors";

import { useServices } from "./useAppInstance";
import { useLocalization } from "./useLocalization";

/** Returns a function that logs an unexpected failure and gives its cause in the user's words. */
export function useErrorReporter(): (error: unknown) => string {
  const { translate } = useLocalization();
  const { logError } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof UserFacingError)) logError(error);
      return describeError(error, translate);
    },
    [logError, translate],
  );
}

/** Returns a function that reports a failure and shows its cause in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { translate } = useLocalization();
  const reportError = useErrorReporter();
  return useCallback(
    (error) =>
      void toast.error(translate("common.errors.action"), { description: reportError(error) }),
    [reportError, translate],
  );
}
