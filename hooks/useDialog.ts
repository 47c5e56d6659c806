import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

interface DialogText {
  title: string;
  /** Names the consequence. */
  message: string;
  cancelLabel?: string;
}

interface DialogAction<Value> {
  value: Value;
  label: string;
  variant?: "primary" | "secondary" | "danger";
}

export interface DialogRequest<Value = string> extends DialogText {
  actions: DialogAction<Value>[];
}

export interface OpenDialog extends DialogRequest {
  /** Receives the index of the chosen action, or null when the dialog is dismissed. */
  onAnswer: (actionIndex: number | null) => void;
}

export const DialogContext = createContext<((dialog: OpenDialog) => void) | null>(null);

/** Asks the user questions in a bottom sheet. */
export function useDialog() {
  const openDialog = useRequiredContext(DialogContext, "DialogContext");

  /** Resolves to the value of the chosen action, or null when the dialog is dismissed. */
  function requestChoice<Value extends string>(
    request: DialogRequest<Value>,
  ): Promise<Value | null> {
    return new Promise((resolve) => {
      openDialog({
        ...request,
        onAnswer: (index) =>
          resolve(index === null ? null : (request.actions[index]?.value ?? null)),
      });
    });
  }

  async function requestConfirmation({
    confirmLabel,
    isDestructive = false,
    ...text
  }: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
    const variant = isDestructive ? "danger" : "primary";
    const choice = await requestChoice({
      ...text,
      actions: [{ value: "confirm", label: confirmLabel, variant }],
    });
    return choice !== null;
  }

  return { requestChoice, requestConfirmation };
}
