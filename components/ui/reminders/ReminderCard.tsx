import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  Badge,
  Card,
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  Text,
  TextButton,
  Touchable,
} from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import type { PredictedReminder } from "@/hooks/useReminders";
import { useToday } from "@/hooks/useToday";
import { describeInterval, describeRemaining, getReminderTitle } from "@/lib/reminders/reminder";
import { joinDetails } from "@/lib/text/joinDetails";

import { getReminderIcon, STATE_APPEARANCES } from "./appearance";

function useReminderDisplay(reminder: PredictedReminder) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const today = useToday();
  const { status, predictedDate } = reminder;
  const { tense, span } = describeRemaining(status, today, localization);
  const { tone, barColor } = STATE_APPEARANCES[status.state];

  function describeDate(): string | null {
    if (status.decidedBy === "date")
      return status.dueDate && formatter.formatShortDate(status.dueDate, today);
    if (predictedDate)
      return translate("reminders.around", {
        date: formatter.formatShortDate(predictedDate, today),
      });
    return status.dueDate && tense === "future"
      ? translate("reminders.orBy", { date: formatter.formatShortDate(status.dueDate, today) })
      : null;
  }

  return {
    tone,
    barColor,
    icon: getReminderIcon(reminder),
    title: getReminderTitle(reminder, translate),
    dueText: joinDetails(translate(`reminders.remaining.${tense}`, { span }), describeDate()),
    badge: <Badge tone={tone} label={translate(`reminders.states.${status.state}`)} />,
  };
}

/** The compact form of a reminder, for Vehicle Detail. */
export function ReminderRow({
  reminder,
  onPress,
}: {
  reminder: PredictedReminder;
  onPress: () => void;
}) {
  const { icon, tone, title, dueText, badge } = useReminderDisplay(reminder);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={dueText}
      trailing={badge}
      onPress={onPress}
    />
  );
}

/** A reminder with its progress, and the action that resets it. */
export function ReminderCard({ reminder }: { reminder: PredictedReminder }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate } = localization;
  const { icon, tone, barColor, title, dueText, badge } = useReminderDisplay(reminder);
  const isService = reminder.kind === "service";
  const actionLabel = translate(isService ? "service.add" : "documents.renew");

  function openReminder() {
    if (isService) navigation.navigate("ReminderForm", { reminderId: reminder.id });
    else navigation.navigate("DocumentDetail", { documentId: reminder.id });
  }

  function openResetForm() {
    if (isService)
      navigation.navigate("ServiceForm", { vehicleId: reminder.vehicleId, types: [reminder.type] });
    else navigation.navigate("DocumentForm", { documentId: reminder.id, isRenewal: true });
  }

  return (
    <Card>
      <Touchable onPress={openReminder}>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column flex={1}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails(
                reminder.vehicleName ?? translate("documents.personal"),
                isService && describeInterval(reminder, localization),
              )}
            </Text>
          </Column>
          {badge}
        </Row>
      </Touchable>
      <ProgressBar label={title} progress={reminder.status.progress} color={barColor} />
      <Row gap="md" justify="space-between">
        <Text variant="control">{dueText}</Text>
        <TextButton
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          onPress={openResetForm}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -spacing.md } });
