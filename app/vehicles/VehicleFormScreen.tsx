import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { deleteVehicle, saveVehicle } from "@/commands/vehicles";
import {
  FormScreen,
  FormTextField,
  IconCardSelect,
  QueryScreen,
  Section,
  SwitchRow,
} from "@/components/ui/primitives";
import { FuelSystemFields } from "@/components/ui/vehicles/FuelSystemFields";
import { MakeField } from "@/components/ui/vehicles/MakeField";
import { VEHICLE_TYPE_ICONS } from "@/components/ui/vehicles/VehicleLogo";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehicleSnapshot, type VehicleSnapshot } from "@/hooks/useVehicles";
import {
  createVehicleFormSchema,
  getVehicleFormValues,
  selectFuels,
  type VehicleFormValues,
  type VehicleInput,
} from "@/lib/vehicles/vehicleForm";
import { VEHICLE_TYPES } from "@/lib/vehicles/vehicleTypes";

export function VehicleFormScreen({ route }: StaticScreenProps<{ vehicleId?: string }>) {
  const { vehicleId } = route.params;
  const { translate } = useLocalization();
  const title = translate(vehicleId === undefined ? "vehicles.add" : "vehicles.edit");
  return (
    <QueryScreen kind="modal" title={title} query={useVehicleSnapshot(vehicleId)}>
      {(snapshot) => <VehicleForm title={title} snapshot={snapshot} />}
    </QueryScreen>
  );
}

function useVehicleDeletion(snapshot: VehicleSnapshot | null) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const removeVehicle = useCommand(deleteVehicle);
  if (!snapshot) return null;

  const { vehicle, recordCounts } = snapshot;
  const records = recordCounts
    .map(({ kind, count }) => translate(`vehicles.records.${kind}`, { count }))
    .join(", ");
  return {
    label: translate("vehicles.delete.label"),
    confirmTitle: translate("vehicles.delete.title", { name: vehicle.name }),
    confirmMessage: records
      ? translate("vehicles.delete.withRecords", { records })
      : translate("vehicles.delete.withoutRecords"),
    successMessage: translate("vehicles.delete.done"),
    onDelete: () => removeVehicle(vehicle.id),
    onLeave: () => navigation.dispatch(StackActions.popToTop()),
  };
}

function VehicleForm({ title, snapshot }: { title: string; snapshot: VehicleSnapshot | null }) {
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const storeVehicle = useCommand(saveVehicle);
  const { vehicle: stored = null, firstReadingKm = null } = snapshot ?? {};

  const form = useForm<VehicleFormValues, unknown, VehicleInput>({
    defaultValues: getVehicleFormValues(codecs, stored),
    resolver: (values, ...resolverArgs) =>
      zodResolver(createVehicleFormSchema(localization, { fuels: values, stored, firstReadingKm }))(
        values,
        ...resolverArgs,
      ),
  });
  const { control } = form;
  const [{ type, make, isArchived }, updateValues] = useFormValues(form);

  async function submitVehicle(input: VehicleInput) {
    await storeVehicle({ ...input, id: stored?.id });
    return translate("vehicles.form.saved");
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={translate("vehicles.form.save")}
      onSubmit={submitVehicle}
      deletion={useVehicleDeletion(snapshot)}
    >
      <FormTextField
        control={control}
        name="name"
        label={translate("vehicles.form.name")}
        placeholder={translate("vehicles.form.namePlaceholder")}
        autoCapitalize="words"
      />
      <MakeField
        vehicleType={type}
        value={make}
        onChange={(value) => updateValues({ make: value })}
      />
      <Section title={translate("vehicles.form.type")}>
        <IconCardSelect
          label={translate("vehicles.form.type")}
          options={VEHICLE_TYPES.map((value) => ({
            value,
            label: translate(`vehicles.types.${value}`),
            icon: VEHICLE_TYPE_ICONS[value],
          }))}
          value={type}
          onChange={(value) =>
            updateValues({ type: value, ...(value === "ev" && selectFuels("electric", null)) })
          }
        />
      </Section>
      <FuelSystemFields form={form} />
      <FormTextField
        control={control}
        name="startOdometerKm"
        kind="number"
        label={translate("vehicles.form.startOdometer")}
        unit={formatter.distanceUnitLabel}
      />
      <FormTextField
        control={control}
        name="plate"
        label={translate("vehicles.form.plate")}
        placeholder={translate("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {stored && (
        <SwitchRow
          label={translate("vehicles.form.archive")}
          hint={translate("vehicles.form.archiveHint")}
          value={isArchived}
          onChange={(value) => updateValues({ isArchived: value })}
        />
      )}
    </FormScreen>
  );
}
