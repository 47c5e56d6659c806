import type { ReactNode } from "react";

import {
  Card,
  FailureNotice,
  ProgressBar,
  Row,
  ScreenFooter,
  Text,
  TextButton,
} from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import type { useLongTask } from "@/hooks/useLongTask";
import { joinDetails } from "@/lib/text/joinDetails";

interface TaskFooterProps {
  task: Omit<ReturnType<typeof useLongTask>, "runTask">;
  progressLabel: string;
  failureTitle: string;
  /** The button that starts the task. */
  children: ReactNode;
}

/** A screen's main button, replaced by progress and Cancel while its task runs. */
export function TaskFooter({
  task: { progress, failureCause, cancelTask },
  progressLabel,
  failureTitle,
  children,
}: TaskFooterProps) {
  const { translate, formatter } = useLocalization();
  return (
    <ScreenFooter>
      <FailureNotice title={failureTitle} cause={failureCause} />
      {progress === null ? (
        children
      ) : (
        <Card>
          <Row gap="md" justify="space-between">
            <Text variant="label">
              {joinDetails(progressLabel, formatter.formatPercent(progress))}
            </Text>
            <TextButton label={translate("common.cancel")} onPress={cancelTask} />
          </Row>
          <ProgressBar label={progressLabel} progress={progress} />
          <Text variant="caption" color="onSurfaceVariant">
            {translate("backup.keepOpen")}
          </Text>
        </Card>
      )}
    </ScreenFooter>
  );
}
