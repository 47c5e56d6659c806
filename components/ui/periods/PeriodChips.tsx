import { useState } from "react";

import { Button, Chip, DateField, FieldError, Sheet } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useToday } from "@/hooks/useToday";
import { addDays, addMonths } from "@/lib/dates/localDate";
import type { Period } from "@/lib/dates/period";
import type { PeriodChoice, PeriodPreset } from "@/lib/dates/periodChoice";

const DEFAULT_PRESETS = ["threeMonths", "sixMonths", "year", "all"] as const;

function RangeForm({
  initialPeriod,
  onSubmit,
}: {
  initialPeriod: Period;
  onSubmit: (period: Period) => void;
}) {
  const { translate } = useLocalization();
  const [firstDate, setFirstDate] = useState(initialPeriod.start);
  const [lastDate, setLastDate] = useState(addDays(initialPeriod.end, -1));
  const isReversed = firstDate > lastDate;
  return (
    <>
      <DateField label={translate("periods.from")} value={firstDate} onChange={setFirstDate} />
      <DateField label={translate("periods.to")} value={lastDate} onChange={setLastDate} />
      <FieldError message={isReversed ? translate("periods.reversed") : undefined} />
      <Button
        label={translate("periods.apply")}
        disabled={isReversed}
        onPress={() => onSubmit({ start: firstDate, end: addDays(lastDate, 1) })}
      />
    </>
  );
}

interface PeriodChipsProps {
  value: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
  presets?: readonly PeriodPreset[];
}

/** Filter chips for `presets` and a custom range. Put them in a ChipRow. */
export function PeriodChips({ value, onChange, presets = DEFAULT_PRESETS }: PeriodChipsProps) {
  const { translate } = useLocalization();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isCustom = typeof value !== "string";
  const getChipProps = (isSelected: boolean) =>
    ({
      role: "radio",
      "aria-checked": isSelected,
      variant: isSelected ? "selectedFilter" : "default",
    }) as const;

  return (
    <>
      {presets.map((preset) => (
        <Chip
          key={preset}
          {...getChipProps(preset === value)}
          label={translate(`periods.chips.${preset}`)}
          aria-label={translate(`periods.names.${preset}`)}
          onPress={() => onChange(preset)}
        />
      ))}
      <Chip
        {...getChipProps(isCustom)}
        icon="calendar-range"
        label={translate("periods.custom")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={translate("periods.customTitle")} onClose={() => setIsOpen(false)}>
          <RangeForm
            initialPeriod={
              isCustom ? value : { start: addMonths(today, -1), end: addDays(today, 1) }
            }
            onSubmit={(period) => {
              setIsOpen(false);
              onChange(period);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
