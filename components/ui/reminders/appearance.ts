import { DOCUMENT_ICONS } from "@/components/ui/documents/icons";
import { getServiceTypeIcon } from "@/components/ui/service/icons";
import type { IconName } from "@/constants/icons";
import type { ColorRole, Tone } from "@/constants/theme";
import type { Reminder } from "@/lib/reminders/reminder";
import type { ReminderState } from "@/lib/reminders/status";

export const STATE_APPEARANCES: Record<ReminderState, { tone: Tone; barColor: ColorRole }> = {
  ok: { tone: "brand", barColor: "brand" },
  dueSoon: { tone: "warning", barColor: "warningOutline" },
  overdue: { tone: "danger", barColor: "danger" },
};

export function getReminderIcon(reminder: Reminder): IconName {
  return reminder.kind === "service"
    ? getServiceTypeIcon(reminder.type)
    : DOCUMENT_ICONS[reminder.type];
}
