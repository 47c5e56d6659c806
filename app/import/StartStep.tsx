import {
  Button,
  EmptyState,
  ListRow,
  FailureNotice,
  Screen,
  ScrollContent,
  Section,
} from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { MAX_FILE_MEGABYTES } from "@/lib/import/csvRows";

const LISTED_FORMATS = ["fuelio", "drivvo", "fuelly", "spritmonitor", "generic"] as const;
const FORMAT_ICONS = {
  fuelio: "cellphone",
  drivvo: "cellphone",
  fuelly: "web",
  spritmonitor: "web",
  generic: "table",
} as const;

interface StartStepProps {
  isBusy: boolean;
  /** Why the last file was refused. */
  failureCause: string | null;
  onChooseFile: () => void;
}

export function StartStep({ isBusy, failureCause, onChooseFile }: StartStepProps) {
  const { translate } = useLocalization();
  return (
    <Screen title={translate("csvImport.title")}>
      <ScrollContent>
        <EmptyState
          icon="file-import-outline"
          title={translate("csvImport.start.title")}
          message={translate("csvImport.start.message")}
        >
          <Button
            label={translate("csvImport.start.choose")}
            detail={translate("csvImport.start.limit", { limit: MAX_FILE_MEGABYTES })}
            isBusy={isBusy}
            onPress={onChooseFile}
          />
        </EmptyState>
        <FailureNotice title={translate("csvImport.start.failure")} cause={failureCause} />
        <Section title={translate("csvImport.start.sources")}>
          {LISTED_FORMATS.map((format) => (
            <ListRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={translate(`csvImport.formats.${format}`)}
              subtitle={translate(`csvImport.start.${format}`)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
