import type { ImportChoices, ImportPlan } from "@/commands/importPreview";
import { ConventionQuestions } from "@/components/ui/import/ConventionQuestions";
import { ImportHero } from "@/components/ui/import/ImportHero";
import { VehiclePlanCard } from "@/components/ui/import/VehiclePlanCard";
import { Card, EmptyState, ListRow, Section, SwitchRow } from "@/components/ui/primitives";
import type { ImportDraft } from "@/hooks/useImportPlan";
import { useLocalization } from "@/hooks/useLocalization";
import { useVehicles } from "@/hooks/useVehicles";
import { joinDetails } from "@/lib/text/joinDetails";

export interface PreviewSummaryProps {
  draft: ImportDraft;
  plan: ImportPlan;
  onChangeChoices: (choices: ImportChoices) => void;
  /** Absent when the file's format fixes its columns. */
  onEditColumns?: () => void;
}

/** What the import will add, and the choices that change it. */
export function PreviewSummary({
  draft,
  plan,
  onChangeChoices,
  onEditColumns,
}: PreviewSummaryProps) {
  const { translate } = useLocalization();
  const { data: garageVehicles = [] } = useVehicles();
  const { fileName, source, choices } = draft;
  const { conventions, conventionOptions, vehicles, problems } = plan;
  const records = vehicles.flatMap((vehicle) => vehicle.records);
  const targetIds = vehicles.map(({ targetId }) => targetId);
  const gapCount = problems.filter(({ cause }) => cause === "suspectedGap").length;
  const updateChoices = (changes: ImportChoices) => onChangeChoices({ ...choices, ...changes });

  return (
    <>
      {records.length > 0 ? (
        <ImportHero records={records} />
      ) : (
        <EmptyState
          icon="file-search-outline"
          tone="neutral"
          title={translate("csvImport.preview.emptyTitle")}
          message={translate("csvImport.preview.emptyMessage")}
        />
      )}
      <ConventionQuestions
        options={conventionOptions}
        values={conventions}
        onChange={(answer) => updateChoices({ conventions: { ...choices.conventions, ...answer } })}
      />
      <ListRow
        icon="file-delimited-outline"
        title={fileName}
        subtitle={joinDetails(
          translate(`csvImport.formats.${source.format}`),
          translate(`units.name.${conventions.distanceUnit}`),
          conventionOptions.volumeUnit.length > 0 &&
            translate(`units.name.${conventions.volumeUnit}`),
        )}
      />
      {onEditColumns && (
        <ListRow
          icon="table-edit"
          tone="brand"
          title={translate("csvImport.columns.open")}
          subtitle={translate("csvImport.columns.summary")}
          onPress={onEditColumns}
        />
      )}
      {vehicles.length > 0 && (
        <Section title={translate("csvImport.preview.vehicles", { count: vehicles.length })}>
          {vehicles.map((vehiclePlan) => (
            <VehiclePlanCard
              key={vehiclePlan.key}
              plan={vehiclePlan}
              candidates={garageVehicles.filter(
                ({ id }) => id === vehiclePlan.targetId || !targetIds.includes(id),
              )}
              onChange={(changes) => {
                const choice = { ...choices.vehicles?.[vehiclePlan.key], ...changes };
                updateChoices({ vehicles: { ...choices.vehicles, [vehiclePlan.key]: choice } });
              }}
            />
          ))}
        </Section>
      )}
      {gapCount > 0 && (
        <Card>
          <SwitchRow
            label={translate("csvImport.preview.markGaps", { count: gapCount })}
            hint={translate("csvImport.preview.markGapsHint")}
            value={choices.marksSuspectedGaps ?? false}
            onChange={(marksSuspectedGaps) => updateChoices({ marksSuspectedGaps })}
          />
        </Card>
      )}
    </>
  );
}
