import { useState } from "react";

import { readImportFile } from "@/commands/importPreview";
import { useInlineAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import type { ImportDraft } from "@/hooks/useImportPlan";
import { useLocalization } from "@/hooks/useLocalization";
import { applyColumnMapping, findEditableTable, listMissingFields } from "@/lib/import/source";

import { ColumnsStep } from "./ColumnsStep";
import { PreviewStep } from "./PreviewStep";
import { StartStep } from "./StartStep";

/** Choose a file, correct its columns where needed, and confirm the preview. */
export function ImportScreen() {
  const { filePicker, fileStore, generateId } = useServices();
  const { translate } = useLocalization();
  const { runAction, isRunning, failureCause } = useInlineAction();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isEditingColumns, setIsEditingColumns] = useState(false);

  const chooseFile = () =>
    runAction(async () => {
      const file = await filePicker.pickFile();
      if (!file) return;
      setDraft(null);
      const source = await readImportFile({ fileStore, translate }, file);
      setDraft({ id: generateId(), fileName: file.name, source, choices: {} });
    });

  if (!draft)
    return <StartStep isBusy={isRunning} failureCause={failureCause} onChooseFile={chooseFile} />;

  const table = findEditableTable(draft.source);
  if (table && (isEditingColumns || listMissingFields(table).length > 0)) {
    return (
      <ColumnsStep
        table={table}
        onCancel={() => (isEditingColumns ? setIsEditingColumns(false) : setDraft(null))}
        onApply={(mapping) => {
          setDraft({
            ...draft,
            id: generateId(),
            source: applyColumnMapping(draft.source, mapping),
          });
          setIsEditingColumns(false);
        }}
      />
    );
  }
  return (
    <PreviewStep
      key={draft.id}
      draft={draft}
      onChangeChoices={(choices) => setDraft({ ...draft, choices })}
      onChooseFile={chooseFile}
      onEditColumns={table && (() => setIsEditingColumns(true))}
    />
  );
}
