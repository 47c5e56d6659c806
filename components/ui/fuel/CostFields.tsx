import { FormTextField, Notice, Row } from "@/components/ui/primitives";
import type { FuelFormState } from "@/hooks/useFuelForm";
import { useLocalization } from "@/hooks/useLocalization";
import type { CostField } from "@/lib/fuel/costFields";
import { exceedsCapacity } from "@/lib/fuel/plausibility";

/** Amount, price and total, of which any two give the third. */
export function CostFields({ state }: { state: FuelFormState }) {
  const { form, values, amount, tank, scannedFields, editCostField } = state;
  const { translate, formatter } = useLocalization();
  const { control } = form;
  const [, , calculatedField] = values.costFieldOrder;
  const amountUnitLabel = formatter.getAmountUnitLabel(tank.amountUnit);

  function getStatusProps(name: CostField) {
    if (scannedFields.includes(name))
      return { status: translate("receipts.scanned"), variant: "highlighted" } as const;
    if (name === calculatedField)
      return { status: translate("fuel.form.calculated"), variant: "muted" } as const;
    return null;
  }

  function renderField(name: CostField, unit: string) {
    return (
      <FormTextField
        control={control}
        name={name}
        kind="number"
        label={translate(`fuel.form.${name}`)}
        unit={unit}
        {...getStatusProps(name)}
        onChangeText={(text) => editCostField(name, text)}
        style={{ flex: 1 }}
      />
    );
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        {renderField("amount", amountUnitLabel)}
        {renderField("unitPrice", `${formatter.currencySymbol}/${amountUnitLabel}`)}
      </Row>
      <Row>{renderField("totalMilli", formatter.currencySymbol)}</Row>
      {amount !== null && tank.capacity !== null && exceedsCapacity(amount, tank.capacity) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={translate("fuel.form.overCapacity", {
            context: tank.tank,
            capacity: formatter.formatAmount(tank.capacity, tank.amountUnit),
          })}
        />
      )}
    </>
  );
}
