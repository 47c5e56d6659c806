import { useState } from "react";

import { Chip, ChipSelect, Section } from "@/components/ui/primitives";
import { AddPaymentMethodSheet } from "@/components/ui/settings/AddPaymentMethodSheet";
import { useLocalization } from "@/hooks/useLocalization";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";

interface PaymentMethodFieldProps {
  value: string | null;
  onChange: (paymentMethodId: string | null) => void;
}

/** Pressing the selected method again clears it. */
export function PaymentMethodField({ value, onChange }: PaymentMethodFieldProps) {
  const { translate } = useLocalization();
  const { data: methods = [] } = usePaymentMethods(value);
  const [isAdding, setIsAdding] = useState(false);
  const label = translate("fuel.form.paidWith");
  return (
    <Section title={label}>
      <ChipSelect
        label={label}
        options={methods.map(({ id, name }) => ({ value: id, label: name }))}
        value={value}
        onChange={(id) => onChange(id === value ? null : id)}
      >
        <Chip
          icon="plus"
          label={translate("common.new")}
          aria-label={translate("settings.paymentMethods.add")}
          onPress={() => setIsAdding(true)}
        />
      </ChipSelect>
      {isAdding && <AddPaymentMethodSheet onAdded={onChange} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
