import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import type { ImportPlan } from "@/commands/importPreview";
import { writeImport } from "@/commands/importWrite";
import { ProblemList } from "@/components/ui/import/ProblemList";
import {
  Button,
  Column,
  IconButton,
  FailureNotice,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  showSuccessToast,
} from "@/components/ui/primitives";
import { useInlineAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useImportPlan } from "@/hooks/useImportPlan";
import { useLocalization } from "@/hooks/useLocalization";

import { PreviewSummary, type PreviewSummaryProps } from "./PreviewSummary";

interface PreviewStepProps extends Omit<PreviewSummaryProps, "plan"> {
  onChooseFile: () => void;
}

/** Shows what a file would add, and writes it on confirmation. */
export function PreviewStep({ onChooseFile, ...summaryProps }: PreviewStepProps) {
  const { draft, onEditColumns } = summaryProps;
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const savePlan = useCommand(writeImport);
  const { runAction, isRunning, failureCause } = useInlineAction();
  const planQuery = useImportPlan(draft, { isPaused: isRunning });
  const isImportedRef = useRef(false);

  const plan = planQuery.data;
  const records = plan?.vehicles.flatMap((vehicle) => vehicle.records) ?? [];
  const reviewCount = records.filter(({ needsReview }) => needsReview).length;

  usePreventRemove(isRunning, ({ data }) => {
    if (isImportedRef.current) navigation.dispatch(data.action);
  });

  async function importPlan(confirmedPlan: ImportPlan) {
    // The button can be pressed while a changed choice is worked out, or while the screen animates away.
    if (planQuery.isFetching || isImportedRef.current) return;
    await savePlan(confirmedPlan);
    isImportedRef.current = true;
    showSuccessToast(translate("csvImport.preview.success", { count: records.length }));
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Screen
      title={translate("csvImport.title")}
      actions={
        !isRunning && (
          <IconButton
            icon="folder-open-outline"
            label={translate("csvImport.preview.chooseOther")}
            onPress={onChooseFile}
          />
        )
      }
    >
      {plan ? (
        <ProblemList
          problems={plan.problems}
          header={
            <Column gap="md" style={{ pointerEvents: isRunning ? "none" : "auto" }}>
              <PreviewSummary {...summaryProps} plan={plan} />
            </Column>
          }
        />
      ) : (
        <ScrollContent>
          <QueryView query={planQuery}>{() => null}</QueryView>
          {planQuery.isError && onEditColumns && (
            <Button label={translate("csvImport.columns.open")} onPress={onEditColumns} />
          )}
        </ScrollContent>
      )}
      {plan && records.length > 0 && (
        <ScreenFooter>
          <FailureNotice title={translate("common.errors.save")} cause={failureCause} />
          <Button
            label={translate("csvImport.preview.submit", { count: records.length })}
            detail={
              reviewCount > 0
                ? translate("csvImport.preview.reviewCount", { count: reviewCount })
                : undefined
            }
            isBusy={isRunning || planQuery.isFetching}
            onPress={() => runAction(() => importPlan(plan))}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
