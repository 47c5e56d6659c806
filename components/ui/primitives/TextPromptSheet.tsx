import { useState } from "react";

import { useAction } from "@/hooks/useAction";
import { MAX_NAME_LENGTH } from "@/lib/input/fieldSchemas";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

interface TextPromptSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  /** The error for empty text. */
  emptyMessage: string;
  initialText?: string;
  /** Receives the trimmed text. The sheet closes when it has succeeded. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one short text, such as a name. */
export function TextPromptSheet({ title, onClose, ...formProps }: TextPromptSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextPromptForm {...formProps} onClose={onClose} />
    </Sheet>
  );
}

// The text lives inside the sheet's portal: state above it reaches the input a render late.
function TextPromptForm({
  fieldLabel,
  submitLabel,
  emptyMessage,
  initialText = "",
  onSubmit,
  onClose,
}: Omit<TextPromptSheetProps, "title">) {
  const { runAction } = useAction();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === "";

  const submitText = () =>
    runAction(async () => {
      setIsSubmitted(true);
      if (isEmpty) return;
      await onSubmit(text.trim());
      onClose();
    });

  return (
    <>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        maxLength={MAX_NAME_LENGTH}
        error={isSubmitted && isEmpty ? emptyMessage : undefined}
      />
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
}
