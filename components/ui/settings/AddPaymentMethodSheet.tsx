import { addPaymentMethod } from "@/commands/paymentMethods";
import { TextPromptSheet } from "@/components/ui/primitives";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";

interface AddPaymentMethodSheetProps {
  onAdded?: (paymentMethodId: string) => void;
  onClose: () => void;
}

export function AddPaymentMethodSheet({ onAdded, onClose }: AddPaymentMethodSheetProps) {
  const { translate } = useLocalization();
  const addMethod = useCommand(addPaymentMethod);
  return (
    <TextPromptSheet
      title={translate("settings.paymentMethods.add")}
      fieldLabel={translate("settings.paymentMethods.name")}
      emptyMessage={translate("settings.paymentMethods.nameRequired")}
      submitLabel={translate("common.add")}
      onSubmit={async (name) => {
        const paymentMethodId = await addMethod(name);
        onAdded?.(paymentMethodId);
      }}
      onClose={onClose}
    />
  );
}
