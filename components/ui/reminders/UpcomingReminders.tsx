import { useNavigation } from "@react-navigation/native";

import { addSuggestedReminders } from "@/commands/reminders";
import { Column, ListRow, showSuccessToast, Text } from "@/components/ui/primitives";
import type { Vehicle } from "@/db/schema/vehicles";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useOfferNotifications } from "@/hooks/useNotifications";
import { useReminders } from "@/hooks/useReminders";
import { useSettings } from "@/hooks/useSettings";
import { listSuggestedReminders } from "@/lib/reminders/suggestions";
import { getServiceTypeLabel } from "@/lib/service/serviceTypes";

import { ReminderRow } from "./ReminderCard";

const MAX_ROW_COUNT = 2;

function SuggestionRow({ vehicle }: { vehicle: Vehicle }) {
  const { translate } = useLocalization();
  const { distanceUnit } = useSettings();
  const { runAction } = useAction();
  const addReminders = useCommand(addSuggestedReminders);
  const offerNotifications = useOfferNotifications();
  const labels = listSuggestedReminders(vehicle, distanceUnit).map(({ type }) =>
    getServiceTypeLabel(type, translate),
  );

  async function acceptSuggestions() {
    await addReminders(vehicle.id);
    await offerNotifications();
    showSuccessToast(translate("reminders.suggested.added", { count: labels.length }));
  }

  return (
    <ListRow
      icon="bell-plus-outline"
      tone="brand"
      title={translate("reminders.suggested.title")}
      subtitle={labels.join(", ")}
      trailing={
        <Text variant="control" color="onBrandContainer">
          {translate("common.add")}
        </Text>
      }
      onPress={() => runAction(acceptSuggestions)}
    />
  );
}

/** A vehicle's most urgent reminders, or the suggested ones while it has none for service. */
export function UpcomingReminders({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const { data: reminders } = useReminders(vehicle.id);
  if (!reminders) return null;

  const urgentReminders = reminders
    .slice(0, MAX_ROW_COUNT)
    .filter(({ status }, index) => index === 0 || status.state !== "ok");
  return (
    <Column gap="sm">
      {urgentReminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          onPress={() => navigation.navigate("Reminders", { vehicleId: vehicle.id })}
        />
      ))}
      {!reminders.some(({ kind }) => kind === "service") && <SuggestionRow vehicle={vehicle} />}
    </Column>
  );
}
