import { shareCsvExport } from "@/commands/exportCsv";
import { Icon, ListRow } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";

/** Shares all records as CSV files. */
export function ExportRow() {
  const { translate } = useLocalization();
  const shareExport = useCommand(shareCsvExport);
  const { runAction, isRunning } = useAction();
  return (
    <ListRow
      icon="file-export-outline"
      tone="brand"
      title={translate("csvExport.title")}
      subtitle={translate(isRunning ? "csvExport.running" : "csvExport.summary")}
      trailing={<Icon name="share-variant-outline" />}
      onPress={() => runAction(shareExport)}
    />
  );
}
