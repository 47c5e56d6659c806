import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { deleteTrip, saveTrip } from "@/commands/trips";
import {
  ChipRow,
  DateChip,
  FormScreen,
  FormTextField,
  Notice,
  QueryScreen,
  Row,
} from "@/components/ui/primitives";
import { PurposeSelect } from "@/components/ui/trips/PurposeSelect";
import { NoVehicleScreen } from "@/components/ui/vehicles/NoVehicleScreen";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { type TripFormSnapshot, useConsumptionRates, useTripFormSnapshot } from "@/hooks/useTrips";
import { estimateEditedTrip } from "@/lib/trips/estimate";
import { createTripFormSchema, getTripFormValues } from "@/lib/trips/tripForm";

/** Edits or finishes the trip with `tripId`. Without it, adds a trip, for `vehicleId` if given. */
export function TripFormScreen({
  route,
}: StaticScreenProps<{ tripId?: string; vehicleId?: string }>) {
  return (
    <QueryScreen kind="modal" title="" query={useTripFormSnapshot(route.params)}>
      {(snapshot) =>
        snapshot ? (
          <TripForm {...snapshot} />
        ) : (
          <NoVehicleScreen feature="trips" kind="modal" title="" />
        )
      }
    </QueryScreen>
  );
}

function TripForm({ stored, initialInput }: TripFormSnapshot) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const runSaveTrip = useCommand(saveTrip);
  const runDeleteTrip = useCommand(deleteTrip);
  const form = useForm({
    resolver: zodResolver(createTripFormSchema(localization, initialInput)),
    defaultValues: getTripFormValues(codecs, initialInput),
  });
  const { control } = form;
  const [{ vehicleId, date, purpose, distanceKm: distanceText }, updateValues] =
    useFormValues(form);
  const distanceKm = codecs.distance.parseText(distanceText) ?? 0;
  const { estimatedCostMilli } = estimateEditedTrip(
    useConsumptionRates(vehicleId),
    { vehicleId, distanceKm },
    stored,
  );
  const isEditing = stored?.state === "saved";
  const isFinishing = stored !== null && !isEditing;

  return (
    <FormScreen
      title={
        isEditing
          ? translate("trips.edit")
          : translate(isFinishing ? "trips.form.finish" : "trips.form.add")
      }
      form={form}
      submitLabel={translate("trips.form.save")}
      submitDetail={
        estimatedCostMilli
          ? translate("trips.form.estimate", { cost: formatter.formatMoney(estimatedCostMilli) })
          : undefined
      }
      onSubmit={async (input) => {
        await runSaveTrip({ ...input, id: stored?.id });
        return translate("trips.form.saved");
      }}
      deletion={
        stored && {
          label: translate("trips.delete.label"),
          confirmTitle: translate("trips.delete.title"),
          confirmMessage: translate("trips.delete.message"),
          successMessage: translate("trips.delete.done"),
          onDelete: () => runDeleteTrip(stored.id),
          // A saved trip's form lies on top of its detail screen.
          onLeave: () => navigation.dispatch(StackActions.pop(isEditing ? 2 : 1)),
        }
      }
    >
      {isFinishing && (
        <Notice
          tone="info"
          icon="map-marker-distance"
          message={translate("trips.form.noDistance")}
        />
      )}
      <ChipRow>
        <VehicleChip vehicleId={vehicleId} onSelect={({ id }) => updateValues({ vehicleId: id })} />
        <DateChip
          mode="datetime"
          label={translate("common.date")}
          value={date}
          onChange={(value) => updateValues({ date: value })}
        />
      </ChipRow>
      <PurposeSelect value={purpose} onChange={(value) => updateValues({ purpose: value })} />
      <Row gap="sm" align="flex-start">
        <FormTextField
          autoFocus={!isEditing}
          kind="number"
          control={control}
          name="distanceKm"
          label={translate("trips.stats.distance")}
          unit={formatter.distanceUnitLabel}
          style={styles.half}
        />
        <FormTextField
          kind="number"
          control={control}
          name="durationMs"
          label={translate("trips.stats.duration")}
          placeholder={translate("common.optional")}
          unit={translate("trips.form.minutes")}
          style={styles.half}
        />
      </Row>
      {(["origin", "destination"] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          autoCapitalize="words"
          label={translate(`trips.form.${name}`)}
          placeholder={translate("common.optional")}
        />
      ))}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={translate("trips.form.note")}
        placeholder={translate("trips.form.notePlaceholder")}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
