import { CommonActions, useNavigation } from "@react-navigation/native";

import { CountComparison } from "@/components/ui/backup/CountComparison";
import { TaskFooter } from "@/components/ui/backup/TaskFooter";
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenFooter,
  ScrollContent,
  showSuccessToast,
} from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useRestore } from "@/hooks/useRestore";

export function RestoreScreen() {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { question, startRestore, ...task } = useRestore(() => {
    showSuccessToast(translate("backup.restore.done"));
    // Every mounted screen may hold the id of a record that no longer exists.
    navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ name: "Tabs" }] }));
  });

  if (!question) {
    return (
      <Screen title={translate("backup.restore.title")}>
        <ScrollContent>
          <EmptyState
            size="screen"
            icon="backup-restore"
            title={translate("backup.restore.heading")}
            message={translate("backup.restore.explanation")}
          />
        </ScrollContent>
        <TaskFooter
          task={task}
          progressLabel={translate("backup.restore.checking")}
          failureTitle={translate("backup.restore.failed")}
        >
          <Button
            icon="folder-open-outline"
            label={translate("backup.restore.choose")}
            onPress={startRestore}
          />
        </TaskFooter>
      </Screen>
    );
  }

  const { preview, answerQuestion, isConfirmed } = question;
  return (
    <Screen title={translate("backup.restore.title")}>
      <ScrollContent>
        <Notice
          tone="brand"
          icon="check-decagram-outline"
          title={translate("backup.restore.from", {
            date: formatter.formatDate(preview.backupDate),
          })}
          message={translate("backup.restore.intact")}
        />
        <Notice tone="warning" icon="alert-outline" message={translate("backup.restore.warning")} />
        <CountComparison preview={preview} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          variant="danger"
          label={translate("backup.restore.confirm")}
          isBusy={isConfirmed}
          onPress={() => answerQuestion(true)}
        />
        <Button
          variant="secondary"
          label={translate("common.cancel")}
          disabled={isConfirmed}
          onPress={() => answerQuestion(false)}
        />
      </ScreenFooter>
    </Screen>
  );
}
