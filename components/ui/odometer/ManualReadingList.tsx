import { deleteManualReading } from "@/commands/manualReadings";
import { IconButton, ListRow, Section, showSuccessToast } from "@/components/ui/primitives";
import type { ManualReading } from "@/db/manualReadings";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { useManualReadings } from "@/hooks/useOdometer";

/** A vehicle's earlier odometer updates, so that a mistyped one can be deleted. */
export function ManualReadingList({ vehicleId }: { vehicleId: string }) {
  const { translate, formatter } = useLocalization();
  const { requestConfirmation } = useDialog();
  const { runAction } = useAction();
  const { data: readings = [] } = useManualReadings(vehicleId);
  const deleteReading = useCommand(deleteManualReading);

  async function confirmDeletion({ id, odometerKm }: ManualReading) {
    const isConfirmed = await requestConfirmation({
      title: translate("odometer.form.deleteTitle"),
      message: translate("odometer.form.deleteMessage", {
        odometer: formatter.formatDistance(odometerKm),
      }),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReading(id);
    showSuccessToast(translate("odometer.form.deleted"));
  }

  if (readings.length === 0) return null;
  return (
    <Section title={translate("odometer.form.earlier")}>
      {readings.map((reading) => {
        const odometer = formatter.formatDistance(reading.odometerKm);
        return (
          <ListRow
            key={reading.id}
            icon="counter"
            title={odometer}
            subtitle={formatter.formatDate(reading.date)}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={translate("odometer.form.delete", { odometer })}
                onPress={() => runAction(() => confirmDeletion(reading))}
              />
            }
          />
        );
      })}
    </Section>
  );
}
