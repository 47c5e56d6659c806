import { useState } from "react";

import { removePaymentMethod } from "@/commands/paymentMethods";
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
} from "@/components/ui/primitives";
import { AddPaymentMethodSheet } from "@/components/ui/settings/AddPaymentMethodSheet";
import type { PaymentMethod } from "@/db/schema/fuel";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";

function PaymentMethodRow({ method: { id, name } }: { method: PaymentMethod }) {
  const { translate } = useLocalization();
  const { requestConfirmation } = useDialog();
  const { runAction } = useAction();
  const removeMethod = useCommand(removePaymentMethod);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: translate("settings.paymentMethods.removeTitle", { name }),
      message: translate("settings.paymentMethods.removeMessage"),
      confirmLabel: translate("settings.paymentMethods.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await removeMethod(id);
  }

  return (
    <ListRow
      icon="wallet-outline"
      title={name}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={translate("settings.paymentMethods.remove", { name })}
          onPress={() => runAction(confirmRemoval)}
        />
      }
    />
  );
}

export function PaymentMethodsScreen() {
  const { translate } = useLocalization();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={translate("settings.paymentMethods.title")}>
      <ScrollContent>
        <QueryView query={usePaymentMethods()}>
          {(methods) =>
            methods.length === 0 ? (
              <EmptyState
                size="screen"
                icon="wallet-outline"
                title={translate("settings.paymentMethods.emptyTitle")}
                message={translate("settings.paymentMethods.emptyMessage")}
              />
            ) : (
              <Column gap="sm">
                {methods.map((method) => (
                  <PaymentMethodRow key={method.id} method={method} />
                ))}
              </Column>
            )
          }
        </QueryView>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={translate("settings.paymentMethods.add")}
          onPress={() => setIsAdding(true)}
        />
      </ScreenFooter>
      {isAdding && <AddPaymentMethodSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
