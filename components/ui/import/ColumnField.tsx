import { useState } from "react";

import { Badge, Icon, ListRow, OptionSheet } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { useLocalization } from "@/hooks/useLocalization";
import { type AssignableField, getCell, type Table } from "@/lib/import/source";
import { joinDetails } from "@/lib/text/joinDetails";

const SAMPLE_ROW_COUNT = 50;
const EXAMPLE_COUNT = 3;

const FIELD_ICONS: Record<AssignableField, IconName> = {
  date: "calendar-outline",
  time: "clock-outline",
  day: "calendar-today",
  month: "calendar-month-outline",
  year: "calendar-blank-outline",
  odometer: "counter",
  tripDistance: "map-marker-distance",
  amount: "gas-station",
  amountUnit: "ruler",
  total: "cash",
  unitPrice: "tag-outline",
  currency: "cash-multiple",
  vehicle: "car-side",
  isFull: "gauge-full",
  isPartial: "circle-half-full",
  missedPrevious: "debug-step-over",
  fuelType: "fuel",
  location: "map-marker-outline",
  paymentMethod: "credit-card-outline",
  notes: "note-text-outline",
  type: "wrench-outline",
  title: "format-title",
};

interface ColumnFieldProps {
  field: AssignableField;
  table: Table;
  /** The index of the field's column. */
  value: number | undefined;
  /** True when the field is required and has no column. */
  isMissing: boolean;
  onChange: (index: number | undefined) => void;
}

/** A field with its column and an example from it. Pressing it offers the file's other columns. */
export function ColumnField({ field, table, value, isMissing, onChange }: ColumnFieldProps) {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`csvImport.fields.${field}`);
  const noColumnLabel = translate("csvImport.columns.none");

  const getColumnName = (index: number) =>
    table.header[index] || translate("csvImport.columns.unnamed", { number: index + 1 });

  function listExamples(index: number): string[] {
    const cells = table.rows.slice(0, SAMPLE_ROW_COUNT).map((row) => getCell(row, index));
    return [...new Set(cells)].filter(Boolean).slice(0, EXAMPLE_COUNT);
  }

  const subtitle =
    value === undefined ? noColumnLabel : joinDetails(getColumnName(value), listExamples(value)[0]);
  return (
    <>
      <ListRow
        aria-label={`${label}: ${subtitle}`}
        icon={FIELD_ICONS[field]}
        tone={value === undefined ? "neutral" : "brand"}
        title={label}
        subtitle={subtitle}
        trailing={
          isMissing ? (
            <Badge tone="warning" label={translate("csvImport.columns.required")} />
          ) : (
            <Icon name="chevron-down" />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[
            { value: undefined, label: noColumnLabel },
            ...table.header.map((_, index) => ({
              value: index,
              label: getColumnName(index),
              detail: joinDetails(...listExamples(index)),
            })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
