import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { deleteExpense, saveExpense } from "@/commands/expenses";
import { OdometerField } from "@/components/ui/odometer/OdometerField";
import { PhotoField } from "@/components/ui/photos/PhotoField";
import {
  ChipRow,
  ChipSelect,
  DateChip,
  FormScreen,
  FormTextField,
  QueryScreen,
  Section,
} from "@/components/ui/primitives";
import { EXPENSE_ICONS } from "@/components/ui/service/icons";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useOdometerReview } from "@/hooks/useOdometer";
import {
  type ExpenseSnapshot,
  type RecordTarget,
  useExpenseSnapshot,
} from "@/hooks/useServiceHistory";
import { useToday } from "@/hooks/useToday";
import { toPhotoInput } from "@/lib/photos/photoInput";
import { EXPENSE_CATEGORIES } from "@/lib/service/expenseCategories";
import { createExpenseFormSchema, type ExpenseInput } from "@/lib/service/expenseForm";
import { joinDetails } from "@/lib/text/joinDetails";

export function ExpenseFormScreen({ route }: StaticScreenProps<RecordTarget>) {
  return (
    <QueryScreen kind="modal" title="" query={useExpenseSnapshot(route.params)}>
      {(snapshot) => <ExpenseForm {...snapshot} />}
    </QueryScreen>
  );
}

function ExpenseForm({ stored, vehicleId: initialVehicleId }: ExpenseSnapshot) {
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const today = useToday();
  const reviewOdometer = useOdometerReview();
  const storeExpense = useCommand(saveExpense);
  const removeExpense = useCommand(deleteExpense);

  const form = useForm({
    resolver: zodResolver(createExpenseFormSchema(localization, stored)),
    defaultValues: {
      vehicleId: initialVehicleId,
      date: stored?.date ?? today,
      category: stored?.category ?? "parking",
      costMilli: codecs.money.formatText(stored?.costMilli),
      odometerKm: codecs.distance.formatText(stored?.odometerKm),
      notes: stored?.notes ?? "",
      photo: toPhotoInput(stored?.photoPath),
    },
  });
  const { control } = form;
  const [{ vehicleId, date, category, costMilli: costText, photo }, updateValues] =
    useFormValues(form);
  const costMilli = codecs.money.parseText(costText);

  async function submitExpense(input: ExpenseInput) {
    const record = { ...input, id: stored?.id };
    if (!(await reviewOdometer(record, { stored, form }))) return null;
    await storeExpense(record);
    return translate("expenses.saved");
  }

  return (
    <FormScreen
      title={translate(stored ? "expenses.edit" : "expenses.add")}
      form={form}
      attachPhoto={(takenPhoto) => ({ photo: takenPhoto })}
      submitLabel={translate("expenses.save")}
      submitDetail={joinDetails(
        translate(`expenses.categories.${category}`),
        costMilli !== null && formatter.formatMoney(costMilli),
      )}
      onSubmit={submitExpense}
      deletion={
        stored && {
          ...translate("expenses.deletion", { returnObjects: true }),
          onDelete: () => removeExpense(stored.id),
        }
      }
    >
      <ChipRow>
        <VehicleChip vehicleId={vehicleId} onSelect={({ id }) => updateValues({ vehicleId: id })} />
        <DateChip
          label={translate("common.date")}
          value={date}
          onChange={(value) => updateValues({ date: value })}
        />
      </ChipRow>
      <FormTextField
        autoFocus={!stored}
        control={control}
        name="costMilli"
        kind="largeNumber"
        label={translate("expenses.cost")}
        unit={formatter.currencySymbol}
      />
      <Section title={translate("expenses.category")}>
        <ChipSelect
          label={translate("expenses.category")}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: translate(`expenses.categories.${value}`),
            icon: EXPENSE_ICONS[value],
          }))}
          value={category}
          onChange={(value) => updateValues({ category: value })}
        />
      </Section>
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={translate("common.notes")}
        placeholder={translate("common.optional")}
      />
      <OdometerField
        kind="number"
        placeholder={translate("common.optional")}
        control={control}
        name="odometerKm"
        position={{ id: stored?.id, vehicleId, date }}
      />
      <PhotoField
        label={translate("fuel.form.receipt")}
        value={photo}
        onChange={(value) => updateValues({ photo: value })}
      />
    </FormScreen>
  );
}
