import { type Control, type FieldPathByValue, type FieldValues, useWatch } from "react-hook-form";

import { FormTextField } from "@/components/ui/primitives";
import type { ReadingPosition } from "@/db/odometerCheck";
import { useLocalization } from "@/hooks/useLocalization";
import { usePreviousReading } from "@/hooks/useOdometer";
import { useToday } from "@/hooks/useToday";

interface OdometerFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  position: ReadingPosition;
  kind?: "number" | "largeNumber";
  placeholder?: string;
  autoFocus?: boolean;
}

/** An odometer input whose hint relates the typed value to the previous reading. */
export function OdometerField<Values extends FieldValues, Output>({
  position,
  kind = "largeNumber",
  ...fieldProps
}: OdometerFieldProps<Values, Output>) {
  const { translate, formatter, codecs } = useLocalization();
  const today = useToday();
  const { data: previous } = usePreviousReading(position);
  const odometerKm = codecs.distance.parseText(
    useWatch({ control: fieldProps.control, name: fieldProps.name }),
  );

  function getHint(): string | undefined {
    if (!previous) return undefined;
    const { reading, startOdometerKm } = previous;
    if (!reading)
      return translate("odometer.start", { odometer: formatter.formatDistance(startOdometerKm) });

    const values = {
      odometer: formatter.formatDistance(reading.odometerKm),
      date: formatter.formatShortDate(reading.date, today),
    };
    return odometerKm !== null && odometerKm > reading.odometerKm
      ? translate("odometer.since", {
          ...values,
          distance: formatter.formatDistance(odometerKm - reading.odometerKm),
        })
      : translate("odometer.last", values);
  }

  return (
    <FormTextField
      {...fieldProps}
      kind={kind}
      label={translate("odometer.label")}
      unit={formatter.distanceUnitLabel}
      hint={getHint()}
    />
  );
}
