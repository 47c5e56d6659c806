import type { StaticScreenProps } from "@react-navigation/native";

import { deleteFuelEntry } from "@/commands/fuelEntries";
import { CostFields } from "@/components/ui/fuel/CostFields";
import { PaymentMethodField } from "@/components/ui/fuel/PaymentMethodField";
import { StationField } from "@/components/ui/fuel/StationField";
import { OdometerField } from "@/components/ui/odometer/OdometerField";
import { PhotoField } from "@/components/ui/photos/PhotoField";
import {
  ChipRow,
  ChipSelect,
  DateChip,
  FormScreen,
  FormTextField,
  Notice,
  QueryScreen,
  Section,
  SegmentedControl,
  SwitchRow,
} from "@/components/ui/primitives";
import { ReceiptScanner } from "@/components/ui/receipts/ReceiptScanner";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import { useCommand } from "@/hooks/useCommand";
import { useFuelForm } from "@/hooks/useFuelForm";
import {
  type FuelFormSnapshot,
  type FuelFormTarget,
  useFuelFormSnapshot,
} from "@/hooks/useFuelFormSnapshot";
import { useFuelPreview } from "@/hooks/useFuelPreview";
import { useFuelSubmit } from "@/hooks/useFuelSubmit";
import { useLocalization } from "@/hooks/useLocalization";
import { listAcceptedFuels } from "@/lib/fuel/fuelTypes";
import { joinDetails } from "@/lib/text/joinDetails";

export function FuelFormScreen({ route }: StaticScreenProps<FuelFormTarget>) {
  return (
    <QueryScreen kind="modal" title="" query={useFuelFormSnapshot(route.params)}>
      {(snapshot) => <FuelForm snapshot={snapshot} />}
    </QueryScreen>
  );
}

function FuelForm({ snapshot }: { snapshot: FuelFormSnapshot }) {
  const { translate } = useLocalization();

  const state = useFuelForm(snapshot);
  const preview = useFuelPreview(state);
  const submitEntry = useFuelSubmit(state);
  const deleteEntry = useCommand(deleteFuelEntry);

  const { form, vehicle, tank, stored, updateValues, selectTank } = state;
  const { control } = form;
  const { date, fuelType, isFull, missedPrevious, paymentMethodId, receipt } = state.values;
  const wording = { context: tank.tank };
  const fuelSelect = {
    label: translate("fuel.form.fuelType"),
    options: listAcceptedFuels(vehicle).map((value) => ({
      value,
      label: translate(`fuel.types.${value}`),
    })),
    value: fuelType,
    onChange: (value: typeof fuelType) => selectTank(vehicle, value),
  };

  return (
    <FormScreen
      title={translate(stored ? "fuel.edit" : "fuel.add", wording)}
      form={form}
      attachPhoto={(photo) => ({ receipt: photo })}
      submitLabel={translate("fuel.form.save", wording)}
      submitDetail={preview.resultText}
      onSubmit={async (input) =>
        (await submitEntry(input))
          ? joinDetails(translate("fuel.form.saved", wording), preview.efficiencyText)
          : null
      }
      deletion={
        stored && {
          label: translate("fuel.delete.label", wording),
          confirmTitle: translate("fuel.delete.title", wording),
          confirmMessage: translate("fuel.delete.message"),
          successMessage: translate("fuel.delete.done", wording),
          onDelete: () => deleteEntry(stored.id),
        }
      }
    >
      <ChipRow>
        <VehicleChip vehicleId={vehicle.id} onSelect={selectTank} />
        <DateChip
          mode="datetime"
          label={translate("common.date")}
          value={date}
          status={state.scannedFields.includes("date") ? translate("receipts.scanned") : undefined}
          onChange={state.editDate}
        />
      </ChipRow>
      {vehicle.secondFuelType && <SegmentedControl {...fuelSelect} />}

      <ReceiptScanner state={state} />

      <OdometerField
        autoFocus={!stored}
        control={control}
        name="odometerKm"
        position={{ id: stored?.id, vehicleId: vehicle.id, date }}
      />
      <CostFields state={state} />
      {preview.isUnloggedFillUpLikely && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={translate("fuel.form.unloggedTitle")}
          message={translate("fuel.form.unloggedMessage", { efficiency: preview.efficiencyText })}
          action={{
            label: translate("fuel.form.unloggedAction"),
            onPress: () => updateValues({ missedPrevious: true }),
          }}
        />
      )}
      <SegmentedControl
        label={translate("fuel.form.level")}
        options={[
          { value: true, label: translate("fuel.form.full", wording) },
          { value: false, label: translate("fuel.form.partial") },
        ]}
        value={isFull}
        onChange={(value) => updateValues({ isFull: value })}
      />
      <PaymentMethodField
        value={paymentMethodId}
        onChange={(value) => updateValues({ paymentMethodId: value })}
      />
      <StationField state={state} />
      <SwitchRow
        label={translate("fuel.form.missed", wording)}
        hint={translate("fuel.form.missedHint")}
        value={missedPrevious}
        onChange={(value) => updateValues({ missedPrevious: value })}
      />
      {!vehicle.secondFuelType && fuelSelect.options.length > 1 && (
        <Section title={fuelSelect.label}>
          <ChipSelect {...fuelSelect} />
        </Section>
      )}

      <PhotoField
        label={translate("fuel.form.receipt")}
        value={receipt}
        onChange={(value) => updateValues({ receipt: value })}
      />

      <FormTextField
        multiline
        control={control}
        name="notes"
        label={translate("common.notes")}
        placeholder={translate("common.optional")}
      />
    </FormScreen>
  );
}
