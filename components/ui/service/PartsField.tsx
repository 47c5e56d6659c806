import { type Control, useFieldArray } from "react-hook-form";

import { Button, FormTextField, IconButton, Row, Section } from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import type { ServiceFormValues, ServiceInput } from "@/lib/service/serviceForm";

export function PartsField({
  control,
}: {
  control: Control<ServiceFormValues, unknown, ServiceInput>;
}) {
  const { translate, formatter } = useLocalization();
  const { fields, append, remove } = useFieldArray({ control, name: "parts" });
  return (
    <Section title={translate("service.form.parts")}>
      {fields.map(({ id }, index) => {
        const position = { number: index + 1 };
        return (
          <Row key={id} gap="sm" align="flex-start">
            <FormTextField
              control={control}
              name={`parts.${index}.name`}
              label={translate("service.form.partName", position)}
              style={{ flex: 3 }}
            />
            <FormTextField
              control={control}
              name={`parts.${index}.costMilli`}
              kind="number"
              label={translate("expenses.cost")}
              aria-label={translate("service.form.partCost", position)}
              unit={formatter.currencySymbol}
              style={{ flex: 2.2 }}
            />
            <IconButton
              icon="close"
              label={translate("service.form.removePart", position)}
              onPress={() => remove(index)}
              style={{ marginTop: spacing.sm }}
            />
          </Row>
        );
      })}
      <Button
        variant="secondary"
        icon="plus"
        label={translate("service.form.addPart")}
        onPress={() => append({ name: "", costMilli: "" })}
      />
    </Section>
  );
}
