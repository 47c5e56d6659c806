import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { deleteService, saveService } from "@/commands/services";
import { OdometerField } from "@/components/ui/odometer/OdometerField";
import { PhotoField } from "@/components/ui/photos/PhotoField";
import {
  ChipRow,
  DateChip,
  FormScreen,
  FormTextField,
  QueryScreen,
} from "@/components/ui/primitives";
import { PartsField } from "@/components/ui/service/PartsField";
import { ServiceTypeField } from "@/components/ui/service/ServiceTypeField";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useOdometerReview } from "@/hooks/useOdometer";
import {
  type RecordTarget,
  type ServiceSnapshot,
  useServiceSnapshot,
} from "@/hooks/useServiceHistory";
import { useToday } from "@/hooks/useToday";
import { useVehicles } from "@/hooks/useVehicles";
import { toggleItem } from "@/lib/input/toggleItem";
import { toPhotoInput } from "@/lib/photos/photoInput";
import {
  createServiceFormSchema,
  type ServiceFormValues,
  type ServiceInput,
  sumServiceForm,
} from "@/lib/service/serviceForm";
import { getServiceTypeLabel, type ServiceType } from "@/lib/service/serviceTypes";

export function ServiceFormScreen({
  route,
}: StaticScreenProps<RecordTarget & { types?: ServiceType[] }>) {
  return (
    <QueryScreen kind="modal" title="" query={useServiceSnapshot(route.params)}>
      {(snapshot) => <ServiceForm snapshot={snapshot} initialTypes={route.params.types ?? []} />}
    </QueryScreen>
  );
}

function ServiceForm({
  snapshot,
  initialTypes,
}: {
  snapshot: ServiceSnapshot;
  initialTypes: ServiceType[];
}) {
  const { stored } = snapshot;
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const today = useToday();
  const reviewOdometer = useOdometerReview();
  const storeService = useCommand(saveService);
  const removeService = useCommand(deleteService);
  const { data: vehicles = [snapshot.vehicle] } = useVehicles();

  const form = useForm<ServiceFormValues, unknown, ServiceInput>({
    resolver: zodResolver(createServiceFormSchema(localization, stored)),
    defaultValues: {
      vehicleId: snapshot.vehicle.id,
      date: stored?.date ?? today,
      types: stored?.types ?? initialTypes,
      odometerKm: codecs.distance.formatText(stored?.odometerKm),
      parts:
        stored?.parts.map(({ name, costMilli }) => ({
          name,
          costMilli: codecs.money.formatText(costMilli),
        })) ?? [],
      laborMilli: codecs.money.formatText(stored?.laborMilli),
      workshop: stored?.workshop ?? "",
      invoice: toPhotoInput(stored?.invoicePath),
      notes: stored?.notes ?? "",
    },
  });
  const { control, formState } = form;
  const [values, updateValues] = useFormValues(form);

  async function submitService(input: ServiceInput) {
    const record = { ...input, id: stored?.id };
    if (!(await reviewOdometer(record, { stored, form }))) return null;
    const { resetTypes } = await storeService(record);
    const types = resetTypes.map((type) => getServiceTypeLabel(type, translate)).join(", ");
    return types
      ? translate("service.form.savedAndReset", { count: resetTypes.length, types })
      : translate("service.form.saved");
  }

  return (
    <FormScreen
      title={translate(stored ? "service.edit" : "service.add")}
      form={form}
      attachPhoto={(invoice) => ({ invoice })}
      submitLabel={translate("service.form.save")}
      submitDetail={translate("service.form.total", {
        total: formatter.formatMoney(sumServiceForm(values, codecs)),
      })}
      onSubmit={submitService}
      deletion={
        stored && {
          ...translate("service.deletion", { returnObjects: true }),
          onDelete: () => removeService(stored.id),
        }
      }
    >
      <ChipRow>
        <VehicleChip
          vehicleId={values.vehicleId}
          onSelect={({ id }) => updateValues({ vehicleId: id })}
        />
        <DateChip
          label={translate("common.date")}
          value={values.date}
          onChange={(date) => updateValues({ date })}
        />
      </ChipRow>
      <ServiceTypeField
        label={translate("service.form.types")}
        vehicles={vehicles.filter(({ id }) => id === values.vehicleId)}
        selectedTypes={values.types}
        onToggle={(type) => updateValues({ types: toggleItem(values.types, type) })}
        error={formState.errors.types?.message}
      />
      <OdometerField
        kind="number"
        control={control}
        name="odometerKm"
        position={{ id: stored?.id, vehicleId: values.vehicleId, date: values.date }}
      />
      <PartsField control={control} />
      <FormTextField
        control={control}
        name="laborMilli"
        kind="number"
        label={translate("service.form.labor")}
        unit={formatter.currencySymbol}
      />
      <FormTextField
        control={control}
        name="workshop"
        label={translate("service.form.workshop")}
        placeholder={translate("common.optional")}
        autoCapitalize="words"
      />
      <PhotoField
        label={translate("service.form.invoice")}
        value={values.invoice}
        onChange={(invoice) => updateValues({ invoice })}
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
