import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";

import { DialogContext, type OpenDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";

import { Button } from "./Button";
import { Column } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

/**
 * Hosts the sheets and dialogs of one screen. A single host at the root would draw them
 * underneath natively presented modal screens.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const { translate } = useLocalization();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  function answerDialog(actionIndex: number | null) {
    setDialog(null);
    dialog?.onAnswer(actionIndex);
  }

  return (
    <DialogContext value={setDialog}>
      <BottomSheetModalProvider>
        {children}
        {dialog && (
          <Sheet key={dialog.title} title={dialog.title} onClose={() => answerDialog(null)}>
            <Text color="onSurfaceVariant">{dialog.message}</Text>
            <Column gap="sm">
              {dialog.actions.map(({ value, label, variant }, index) => (
                <Button
                  key={value}
                  label={label}
                  variant={variant}
                  onPress={() => answerDialog(index)}
                />
              ))}
              <Button
                variant="secondary"
                label={dialog.cancelLabel ?? translate("common.cancel")}
                onPress={() => answerDialog(null)}
              />
            </Column>
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </DialogContext>
  );
}
