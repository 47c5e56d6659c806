import { useState } from "react";

import { shareBackup } from "@/commands/backup/shareBackup";
import { TaskFooter } from "@/components/ui/backup/TaskFooter";
import {
  Button,
  Column,
  DetailList,
  HeroCard,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  showSuccessToast,
  Text,
} from "@/components/ui/primitives";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useLongTask } from "@/hooks/useLongTask";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { useRecordCounts } from "@/hooks/useVehicles";
import type { TaskControl } from "@/lib/async/progress";

export function BackupScreen() {
  const { translate, formatter } = useLocalization();
  const { lastBackupDate } = useSettings();
  const updateSettings = useUpdateSettings();
  const task = useLongTask();
  const runBackup = useCommand(shareBackup);
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  async function createBackup(control: TaskControl) {
    const result = await runBackup(control);
    updateSettings({ lastBackupDate: result.date });
    setMissingPhotoCount(result.missingPhotoCount);
    showSuccessToast(translate("backup.created"));
  }

  return (
    <Screen title={translate("backup.title")}>
      <ScrollContent>
        <HeroCard>
          <Column accessible tabIndex={0}>
            <Text variant="overline" color="onHeroVariant">
              {translate("backup.last")}
            </Text>
            <Text variant="display" color="onHero">
              {lastBackupDate ? formatter.formatDate(lastBackupDate) : translate("backup.never")}
            </Text>
          </Column>
          <Text color="onHeroVariant">{translate("backup.explanation")}</Text>
        </HeroCard>
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            icon="image-broken-variant"
            message={translate("backup.missingPhotos", { count: missingPhotoCount })}
          />
        )}
        <Section title={translate("backup.contents")}>
          <QueryView query={useRecordCounts()}>
            {(counts) => (
              <DetailList
                details={counts.map(({ kind, count }) => ({
                  label: translate(`backup.kinds.${kind}`),
                  value: formatter.formatNumber(count),
                }))}
              />
            )}
          </QueryView>
        </Section>
        <Notice icon="lock-open-outline" message={translate("backup.unencrypted")} />
      </ScrollContent>
      <TaskFooter
        task={task}
        progressLabel={translate("backup.creating")}
        failureTitle={translate("backup.failed")}
      >
        <Button
          icon="share-variant-outline"
          label={translate("backup.create")}
          onPress={() => task.runTask(createBackup)}
        />
      </TaskFooter>
    </Screen>
  );
}
