import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";

import { deleteStation, saveStation } from "@/commands/stations";
import { Chip, ChipRow, FormScreen, FormTextField, Section } from "@/components/ui/primitives";
import { PositionField } from "@/components/ui/stations/PositionField";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { DISPENSED_FUELS, type DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { Coordinates } from "@/lib/geo/coordinates";
import { formatCoordinates } from "@/lib/geo/coordinateText";
import { toggleItem } from "@/lib/input/toggleItem";
import type { Station } from "@/lib/stations/station";
import { createStationFormSchema } from "@/lib/stations/stationForm";

/** One of the user's own stations to edit, or the preselections for a new one. */
type StationFormParams =
  { station: Station } | { position: Coordinates | null; fuelType: DispensedFuel };

function getDefaultValues(params: StationFormParams) {
  if ("station" in params) {
    const { name, kinds, address } = params.station;
    return {
      name: name ?? "",
      kinds,
      address: address ?? "",
      coordinates: formatCoordinates(params.station),
    };
  }
  const coordinates = params.position ? formatCoordinates(params.position) : "";
  return { name: "", kinds: [params.fuelType], address: "", coordinates };
}

export function StationFormScreen({ route: { params } }: StaticScreenProps<StationFormParams>) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const storeStation = useCommand(saveStation);
  const removeStation = useCommand(deleteStation);
  const stored = "station" in params ? params.station : null;
  const form = useForm({
    resolver: zodResolver(createStationFormSchema(translate)),
    defaultValues: getDefaultValues(params),
  });
  const { control } = form;
  const kinds = useController({ control, name: "kinds" }).field;
  const coordinates = useController({ control, name: "coordinates" });

  return (
    <FormScreen
      title={translate(stored ? "stations.edit" : "stations.add")}
      form={form}
      submitLabel={translate("stations.form.save")}
      onSubmit={async (input) => {
        await storeStation({ ...input, id: stored?.id });
        return translate("stations.form.saved");
      }}
      deletion={
        stored && {
          label: translate("stations.delete.label"),
          confirmTitle: translate("stations.delete.title"),
          confirmMessage: translate("stations.delete.message"),
          successMessage: translate("stations.delete.done"),
          onDelete: () => removeStation(stored.id),
          onLeave: () => navigation.dispatch(StackActions.popToTop()),
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate("stations.form.name")}
        autoCapitalize="words"
      />
      <Section title={translate("stations.form.fuels")}>
        <ChipRow>
          {DISPENSED_FUELS.map((fuel) => (
            <Chip
              key={fuel}
              role="checkbox"
              aria-checked={kinds.value.includes(fuel)}
              label={translate(`fuel.types.${fuel}`)}
              variant={kinds.value.includes(fuel) ? "selectedValue" : "default"}
              onPress={() => kinds.onChange(toggleItem(kinds.value, fuel))}
            />
          ))}
        </ChipRow>
      </Section>
      <PositionField
        value={coordinates.field.value}
        error={coordinates.fieldState.error?.message}
        onChange={coordinates.field.onChange}
      />
      <FormTextField
        control={control}
        name="address"
        label={translate("stations.form.address")}
        placeholder={translate("common.optional")}
      />
    </FormScreen>
  );
}
