import { type RouteProp, StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { createContext, useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { runWithFormDraft, takeFormDraft } from "@/commands/formDraft";
import type { PhotoInput } from "@/lib/photos/photoInput";

import { useServices } from "./useAppInstance";

/** Runs `task` while a form's values are stored, since Android may kill the app behind the camera. */
type DraftGuard = <Result>(task: () => Promise<Result>) => Promise<Result>;

export const DraftGuardContext = createContext<DraftGuard>((task) => task());

/** Returns the changes that add `photo` to a form that has `values`. */
export type AttachPhoto<Values> = (photo: PhotoInput, values: Values) => Partial<Values>;

type FormRoute<Values> = RouteProp<
  Record<string, { draft?: { values: Values; photo: PhotoInput | null } } | undefined>
>;

/** Stores `form` for the time that the camera is open, and fills it from a recovered draft. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  attachPhoto?: AttachPhoto<Values>,
) {
  const services = useServices();
  const { name: routeName, params } = useRoute<FormRoute<Values>>();

  const restoreDraft = useEffectEvent(() => {
    if (!params?.draft) return;
    const { values, photo } = params.draft;
    form.reset(
      { ...values, ...(photo && attachPhoto?.(photo, values)) },
      { keepDefaultValues: true },
    );
  });
  useEffect(() => restoreDraft(), []);

  const runWithDraft: DraftGuard = (task) =>
    runWithFormDraft(services, { routeName, params, values: form.getValues() }, task);
  return { runWithDraft, isRestored: params?.draft !== undefined };
}

/** Reopens a form if the app was killed behind its camera. Call it in the first screen. */
export function useDraftRecovery(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function reopenForm() {
      const recovered = await takeFormDraft(services);
      if (!recovered) return;
      const { routeName, params, ...draft } = recovered;
      navigation.dispatch(StackActions.push(routeName, { ...params, draft }));
    }
    reopenForm().catch(services.logError);
  }, [services, navigation]);
}
