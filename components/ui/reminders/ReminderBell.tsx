import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import type { Reminder } from "@/lib/reminders/reminder";
import { joinDetails } from "@/lib/text/joinDetails";

/** Opens Reminders. Its badge counts those that are due soon or overdue. */
export function ReminderBell({ reminders }: { reminders: Reminder[] }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const count = reminders.filter(({ status }) => status.state !== "ok").length;
  return (
    <IconButton
      icon="bell-outline"
      label={joinDetails(
        translate("reminders.title"),
        count > 0 && translate("reminders.attentionCount", { count }),
      )}
      badgeCount={count}
      onPress={() => navigation.navigate("Reminders", {})}
    />
  );
}
