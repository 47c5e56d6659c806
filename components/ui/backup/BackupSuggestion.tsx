import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/ui/primitives";
import type { Vehicle } from "@/db/schema/vehicles";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { useToday } from "@/hooks/useToday";
import { isBackupDue } from "@/lib/backup/suggestion";
import { toLocalDate } from "@/lib/dates/localDate";

/** `vehicles` is not empty. */
export function BackupSuggestion({ vehicles }: { vehicles: Vehicle[] }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const firstRecordDate = toLocalDate(Math.min(...vehicles.map(({ createdAt }) => createdAt)));
  if (!isBackupDue(settings, firstRecordDate, today)) return null;

  return (
    <Notice
      tone="info"
      icon="content-save-outline"
      message={translate("backup.suggestion")}
      action={{ label: translate("backup.create"), onPress: () => navigation.navigate("Backup") }}
      onDismiss={() => updateSettings({ backupDismissedDate: today })}
    />
  );
}
