import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { useInlineAction } from "@/hooks/useAction";
import { useDialog } from "@/hooks/useDialog";
import { type AttachPhoto, DraftGuardContext, useFormDraft } from "@/hooks/useFormDraft";
import { useLocalization } from "@/hooks/useLocalization";

import { Button } from "./Button";
import { FailureNotice } from "./FailureNotice";
import { showSuccessToast } from "./feedback";
import { IconButton } from "./IconButton";
import { Notice } from "./Notice";
import { Screen, ScreenFooter, ScrollContent } from "./Screen";

interface Deletion {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  successMessage: string;
  onDelete: () => Promise<void>;
  /** Leaves the form afterwards. By default it goes back one screen. */
  onLeave?: () => void;
}

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Previews the result on the button's second line. */
  submitDetail?: string;
  /** Resolves to the text of the success toast, or to null to stay on the form. */
  onSubmit: (output: Output) => Promise<string | null>;
  /** Set when the form edits an existing record. */
  deletion?: Deletion | null;
  /** Set on a form with photos, for a photo that the camera took while the app was killed. */
  attachPhoto?: AttachPhoto<Values>;
  children: ReactNode;
}

/**
 * The frame of every form. It saves once however often the button is pressed, keeps the form and
 * shows the cause when saving fails, and asks before unsaved changes are discarded.
 */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  submitDetail,
  onSubmit,
  deletion,
  attachPhoto,
  children,
}: FormScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { requestConfirmation } = useDialog();
  const { runAction, failureCause } = useInlineAction();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { runWithDraft, isRestored } = useFormDraft(form, attachPhoto);
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isFinishedRef.current ||
      (await requestConfirmation({
        title: translate("common.discard.title"),
        message: translate("common.discard.message"),
        confirmLabel: translate("common.discard.confirm"),
        cancelLabel: translate("common.discard.cancel"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function finishForm(successMessage: string, leaveForm = () => navigation.goBack()) {
    isFinishedRef.current = true;
    showSuccessToast(successMessage);
    leaveForm();
  }

  async function saveOutput(output: Output) {
    // The button can still be pressed while the screen animates away.
    if (isFinishedRef.current) return;
    const successMessage = await onSubmit(output);
    if (successMessage !== null) finishForm(successMessage);
  }

  async function deleteRecord({
    confirmTitle,
    confirmMessage,
    successMessage,
    onDelete,
    onLeave,
  }: Deletion) {
    const isConfirmed = await requestConfirmation({
      title: confirmTitle,
      message: confirmMessage,
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    finishForm(successMessage, onLeave);
  }

  return (
    <Screen
      kind="modal"
      title={title}
      actions={
        deletion && (
          <IconButton
            icon="trash-can-outline"
            label={deletion.label}
            onPress={() => runAction(() => deleteRecord(deletion))}
          />
        )
      }
    >
      <ScrollContent>
        {isRestored && (
          <Notice
            tone="info"
            icon="restore"
            title={translate("common.restored.title")}
            message={translate("common.restored.message")}
          />
        )}
        <DraftGuardContext value={runWithDraft}>{children}</DraftGuardContext>
      </ScrollContent>
      <ScreenFooter>
        <FailureNotice title={translate("common.errors.save")} cause={failureCause} />
        <Button
          label={submitLabel}
          detail={
            Object.keys(errors).length > 0
              ? translate("common.validation.incomplete")
              : submitDetail
          }
          onPress={() => runAction(form.handleSubmit(saveOutput))}
        />
      </ScreenFooter>
    </Screen>
  );
}
