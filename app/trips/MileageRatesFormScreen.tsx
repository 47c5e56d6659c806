import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { DateField, FormScreen, FormTextField, SwitchRow } from "@/components/ui/primitives";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { useToday } from "@/hooks/useToday";
import { createMileageRatesSchema, getMileageRatesFormValues } from "@/lib/trips/mileageRatesForm";

export function MileageRatesFormScreen() {
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const { services, settingsStore } = useAppInstance();
  const { mileageRates } = useSettings();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createMileageRatesSchema(localization, mileageRates)),
    defaultValues: getMileageRatesFormValues(codecs, mileageRates, {
      today,
      regionCode: services.locale.regionCode,
    }),
  });
  const [{ hasSecondTier, taxYearStartDate }, updateValues] = useFormValues(form);
  const { control } = form;
  const rateUnit = translate("mileage.ratePerUnit", {
    rate: formatter.currencySymbol,
    unit: formatter.distanceUnitLabel,
  });

  return (
    <FormScreen
      title={translate("mileage.rates.title")}
      form={form}
      submitLabel={translate("mileage.rates.save")}
      onSubmit={async (rates) => {
        await settingsStore.getState().updateSettings({ mileageRates: rates });
        return translate("mileage.rates.saved");
      }}
    >
      <FormTextField
        autoFocus={!mileageRates}
        kind="largeNumber"
        control={control}
        name="rate"
        label={translate("mileage.rates.rate")}
        hint={translate("mileage.rates.rateHint")}
        unit={rateUnit}
      />
      <SwitchRow
        label={translate("mileage.rates.secondTier")}
        hint={translate("mileage.rates.secondTierHint")}
        value={hasSecondTier}
        onChange={(value) => updateValues({ hasSecondTier: value })}
      />
      {hasSecondTier && (
        <>
          <FormTextField
            kind="number"
            control={control}
            name="threshold"
            label={translate("mileage.rates.threshold")}
            hint={translate("mileage.rates.thresholdHint")}
            unit={formatter.distanceUnitLabel}
          />
          <FormTextField
            kind="number"
            control={control}
            name="secondRate"
            label={translate("mileage.rates.secondRate")}
            unit={rateUnit}
          />
          <DateField
            allowsFuture
            label={translate("mileage.rates.taxYearStart")}
            value={taxYearStartDate}
            onChange={(value) => updateValues({ taxYearStartDate: value })}
          />
        </>
      )}
    </FormScreen>
  );
}
