import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { createReminders, deleteReminder, updateReminder } from "@/commands/reminders";
import {
  DateField,
  FormScreen,
  FormTextField,
  ListRow,
  QueryScreen,
  Row,
  Section,
  Text,
  TextButton,
} from "@/components/ui/primitives";
import { ServiceTypeField } from "@/components/ui/service/ServiceTypeField";
import { NoVehicleScreen } from "@/components/ui/vehicles/NoVehicleScreen";
import { VehicleTile } from "@/components/ui/vehicles/VehicleLogo";
import { VehicleMultiSelect } from "@/components/ui/vehicles/VehicleMultiSelect";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useOfferNotifications } from "@/hooks/useNotifications";
import { type ReminderSnapshot, useReminderSnapshot } from "@/hooks/useReminders";
import { createReminderFormSchema, type ReminderInput } from "@/lib/reminders/reminderForm";

export function ReminderFormScreen({
  route,
}: StaticScreenProps<{ reminderId?: string; vehicleId?: string | null }>) {
  return (
    <QueryScreen kind="modal" title="" query={useReminderSnapshot(route.params.reminderId)}>
      {(snapshot) =>
        snapshot.stored || snapshot.vehicles.some(({ isArchived }) => !isArchived) ? (
          <ReminderForm {...snapshot} vehicleId={route.params.vehicleId} />
        ) : (
          <NoVehicleScreen kind="modal" title="" feature="reminders" />
        )
      }
    </QueryScreen>
  );
}

function ReminderForm({
  stored,
  vehicles,
  vehicleId,
}: ReminderSnapshot & { vehicleId?: string | null }) {
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const addReminders = useCommand(createReminders);
  const changeReminder = useCommand(updateReminder);
  const removeReminder = useCommand(deleteReminder);
  const offerNotifications = useOfferNotifications();

  const activeVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
  const initialVehicleId =
    stored?.vehicleId ??
    vehicleId ??
    (activeVehicles.length === 1 ? activeVehicles[0]?.id : undefined);
  const typedStart = stored?.isStartAssumed ? null : stored;
  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(localization, stored)),
    defaultValues: {
      vehicleIds: initialVehicleId ? [initialVehicleId] : [],
      type: stored?.type ?? "",
      everyKm: codecs.distance.formatText(stored?.everyKm),
      everyMonths: codecs.count.formatText(stored?.everyMonths),
      lastDate: typedStart?.startDate ?? null,
      lastOdometerKm: codecs.distance.formatText(typedStart?.startOdometerKm),
    },
  });
  const { control, formState } = form;
  const [{ vehicleIds, type, lastDate }, updateValues] = useFormValues(form);
  const selectedVehicles = vehicles.filter(({ id }) => vehicleIds.includes(id));
  const count = Math.max(vehicleIds.length, 1);

  function selectVehicles(selectedIds: string[]) {
    // With several vehicles the odometer field is hidden, so an error in it could not be corrected.
    updateValues({
      vehicleIds: selectedIds,
      ...(selectedIds.length > 1 && { lastOdometerKm: "" }),
    });
  }

  async function submitReminder(input: ReminderInput) {
    await (stored ? changeReminder(stored.id, input) : addReminders(input));
    await offerNotifications();
    return translate("reminders.form.saved", { count });
  }

  return (
    <FormScreen
      title={translate(stored ? "reminders.edit" : "reminders.add")}
      form={form}
      submitLabel={translate("reminders.form.save", { count })}
      onSubmit={submitReminder}
      deletion={
        stored && {
          ...translate("reminders.deletion", { returnObjects: true }),
          onDelete: () => removeReminder(stored.id),
        }
      }
    >
      {stored ? (
        selectedVehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            leading={<VehicleTile vehicle={vehicle} />}
            title={vehicle.name}
          />
        ))
      ) : (
        <VehicleMultiSelect
          vehicles={activeVehicles}
          value={vehicleIds}
          onChange={selectVehicles}
          error={formState.errors.vehicleIds?.message}
        />
      )}
      <ServiceTypeField
        label={translate("reminders.form.type")}
        vehicles={selectedVehicles}
        selectedTypes={type ? [type] : []}
        onToggle={(value) => updateValues({ type: value })}
        error={form.getFieldState("type", formState).error?.message}
      />
      <Section
        title={translate("reminders.form.every")}
        detail={translate("reminders.form.everyHint")}
      >
        <Row gap="sm" align="flex-start">
          <FormTextField
            control={control}
            name="everyKm"
            kind="number"
            label={translate("reminders.form.distance")}
            unit={formatter.distanceUnitLabel}
            style={{ flex: 1 }}
          />
          <FormTextField
            control={control}
            name="everyMonths"
            kind="number"
            inputMode="numeric"
            label={translate("reminders.form.months")}
            style={{ flex: 1 }}
          />
        </Row>
      </Section>
      <Section title={translate("reminders.form.lastDone")}>
        <Text variant="caption" color="onSurfaceVariant">
          {translate("reminders.form.lastDoneHint")}
        </Text>
        {vehicleIds.length <= 1 && (
          <FormTextField
            control={control}
            name="lastOdometerKm"
            kind="number"
            label={translate("reminders.form.lastOdometer")}
            placeholder={translate("common.optional")}
            unit={formatter.distanceUnitLabel}
          />
        )}
        <DateField
          label={translate("reminders.form.lastDate")}
          placeholder={translate("common.chooseDate")}
          value={lastDate}
          onChange={(value) => updateValues({ lastDate: value })}
        />
        {lastDate !== null && (
          <TextButton
            label={translate("reminders.form.clearDate")}
            onPress={() => updateValues({ lastDate: null })}
          />
        )}
      </Section>
    </FormScreen>
  );
}
