import { StyleSheet } from "react-native";

import { Icon, Row, Text } from "@/components/ui/primitives";
import { spacing, tones } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { type Reminder, summarizeReminder } from "@/lib/reminders/reminder";

import { getReminderIcon, STATE_APPEARANCES } from "./appearance";

/** One line inside a vehicle's row in the garage. It is coloured only when it needs attention. */
export function ReminderStrip({ reminder }: { reminder: Reminder }) {
  const localization = useLocalization();
  const { colors } = useTheme();
  const today = useToday();
  const { state } = reminder.status;
  const { background, foreground } =
    tones[state === "ok" ? "neutral" : STATE_APPEARANCES[state].tone];
  const color = state === "ok" ? "onSurfaceVariant" : foreground;
  return (
    <Row gap="sm" style={[styles.strip, { backgroundColor: colors[background] }]}>
      <Icon name={getReminderIcon(reminder)} size={18} color={color} />
      <Text variant="caption" color={color}>
        {summarizeReminder(reminder, today, localization)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: 10 },
});
