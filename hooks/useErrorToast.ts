import { useCallback } from "react";
import { toast } from "sonner-native";

import { describeError, UserFacingError } from "@/lib/errors";

import { useServices } from "./useAppInstance";
import { useLocalization } from "./useLocalization";

/** Returns a function that shows the cause of a failure in a toast, and logs an unexpected one. */
export function useErrorToast(): (error: unknown) => void {
  const { translate } = useLocalization();
  const { logError } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof UserFacingError)) logError(error);
      toast.error(translate("common.errors.action"), {
        description: describeError(error, translate),
      });
    },
    [logError, translate],
  );
}
