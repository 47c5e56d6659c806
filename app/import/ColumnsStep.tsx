import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ColumnField } from "@/components/ui/import/ColumnField";
import {
  Button,
  Notice,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SegmentedControl,
} from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { describeMissingFields } from "@/lib/import/problems";
import {
  assignColumn,
  type ColumnMapping,
  FIELDS_BY_KIND,
  listMissingFields,
  type MappingKind,
  type SourceTable,
} from "@/lib/import/source";

const MAPPING_KINDS: MappingKind[] = ["fuel", "cost"];

interface ColumnsStepProps {
  table: SourceTable;
  onApply: (mapping: ColumnMapping) => void;
  /** Called when the user goes back while a required field has no column. */
  onCancel: () => void;
}

/** Lets the user correct which column holds each field. */
export function ColumnsStep({ table, onApply, onCancel }: ColumnsStepProps) {
  const { translate } = useLocalization();
  const [kind, setKind] = useState<MappingKind>(table.kind === "fuel" ? "fuel" : "cost");
  const [columns, setColumns] = useState(table.columns);
  const missingFields = listMissingFields({ kind, columns });
  const isComplete = missingFields.length === 0;
  const applyMapping = () => onApply({ kind, columns });

  usePreventRemove(true, isComplete ? applyMapping : onCancel);

  return (
    <Screen title={translate("csvImport.columns.title")}>
      <ScrollContent>
        <Notice icon="auto-fix" message={translate("csvImport.columns.hint")} />
        <Section title={translate("csvImport.columns.kind")}>
          <SegmentedControl
            label={translate("csvImport.columns.kind")}
            options={MAPPING_KINDS.map((value) => ({
              value,
              label: translate(`csvImport.columns.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </Section>
        <Section title={translate("csvImport.columns.fields")}>
          {FIELDS_BY_KIND[kind].map((field) => (
            <ColumnField
              key={field}
              field={field}
              table={table}
              value={columns[field]}
              isMissing={missingFields.includes(field)}
              onChange={(index) => setColumns(assignColumn(columns, field, index))}
            />
          ))}
        </Section>
      </ScrollContent>
      <ScreenFooter>
        {!isComplete && (
          <Notice
            tone="warning"
            icon="alert-outline"
            message={describeMissingFields(missingFields, translate)}
          />
        )}
        <Button
          label={translate("csvImport.columns.apply")}
          disabled={!isComplete}
          onPress={applyMapping}
        />
      </ScreenFooter>
    </Screen>
  );
}
