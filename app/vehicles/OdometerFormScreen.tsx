import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { saveManualReading } from "@/commands/manualReadings";
import { ManualReadingList } from "@/components/ui/odometer/ManualReadingList";
import { OdometerField } from "@/components/ui/odometer/OdometerField";
import { ChipRow, DateChip, FormScreen } from "@/components/ui/primitives";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useOdometerReview } from "@/hooks/useOdometer";
import { toLocalDateTime } from "@/lib/dates/localDate";
import { createFieldSchemas, MAX_DISTANCE_KM } from "@/lib/input/fieldSchemas";

export function OdometerFormScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { translate, codecs } = useLocalization();
  const { clock } = useServices();
  const reviewOdometer = useOdometerReview();
  const saveReading = useCommand(saveManualReading);

  const schema = z.object({
    date: z.string(),
    odometerKm: createFieldSchemas(translate).createRequiredNumber(
      codecs.distance,
      { max: MAX_DISTANCE_KM },
      translate("odometer.required"),
    ),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: toLocalDateTime(clock.getNow()), odometerKm: "" },
  });
  const [{ date }, updateValues] = useFormValues(form);

  async function submitReading(values: z.output<typeof schema>) {
    const reading = { ...values, vehicleId };
    if (!(await reviewOdometer(reading, { form }))) return null;
    await saveReading(reading);
    return translate("odometer.form.saved");
  }

  return (
    <FormScreen
      title={translate("odometer.form.title")}
      form={form}
      submitLabel={translate("odometer.form.save")}
      onSubmit={submitReading}
    >
      <ChipRow>
        <DateChip
          mode="datetime"
          label={translate("common.date")}
          value={date}
          onChange={(value) => updateValues({ date: value })}
        />
      </ChipRow>
      <OdometerField
        autoFocus
        control={form.control}
        name="odometerKm"
        position={{ vehicleId, date }}
      />
      <ManualReadingList vehicleId={vehicleId} />
    </FormScreen>
  );
}
