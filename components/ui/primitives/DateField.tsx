import { useState } from "react";
import { Keyboard } from "react-native";

import { useAppInstance } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useToday } from "@/hooks/useToday";
import {
  addDays,
  getDatePart,
  type LocalDate,
  type LocalDateTime,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from "@/lib/dates/localDate";
import { joinDetails } from "@/lib/text/joinDetails";

import { Chip } from "./Chip";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface DateControlProps {
  label: string;
  /** In "datetime" mode the value is a LocalDateTime. */
  mode?: "date" | "datetime";
  value: LocalDate | LocalDateTime | null;
  onChange: (value: LocalDate | LocalDateTime) => void;
  /** By default the latest selectable day is today. */
  allowsFuture?: boolean;
}

function useDateControl({
  label,
  mode = "date",
  value,
  onChange,
  allowsFuture = false,
}: DateControlProps) {
  const { DatePicker } = useAppInstance().nativeViews;
  const { translate, formatter } = useLocalization();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function formatValue(date: string): string {
    const dayNames = {
      [today]: translate("common.today"),
      [addDays(today, -1)]: translate("common.yesterday"),
    };
    const day = dayNames[getDatePart(date)] ?? formatter.formatShortDate(date, today);
    return mode === "date" ? day : `${day}, ${formatter.formatTime(date)}`;
  }

  return {
    text: value === null ? null : formatValue(value),
    openPicker() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    picker: isOpen && (
      <DatePicker
        title={label}
        mode={mode}
        value={toInstant(value ?? today)}
        maximumValue={allowsFuture ? undefined : toInstant(`${today}T23:59:59`)}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(mode === "date" ? toLocalDate(date) : toLocalDateTime(date));
        }}
      />
    ),
  };
}

interface DateChipProps extends DateControlProps {
  /** Follows the date and highlights the chip, such as "scanned". */
  status?: string;
}

/** The date of a record, at the top of its form. */
export function DateChip({ status, ...props }: DateChipProps) {
  const { text, openPicker, picker } = useDateControl(props);
  const chipLabel = joinDetails(text ?? props.label, status);
  return (
    <>
      <Chip
        opensPicker
        label={chipLabel}
        aria-label={`${props.label}: ${chipLabel}`}
        variant={status ? "highlighted" : "default"}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}

/** A date with a visible label. `placeholder` is shown while there is no value. */
export function DateField({
  placeholder = "",
  ...props
}: DateControlProps & { placeholder?: string }) {
  const { text, openPicker, picker } = useDateControl(props);
  return (
    <>
      <ListRow
        icon="calendar-blank-outline"
        title={text ?? placeholder}
        subtitle={props.label}
        aria-label={`${props.label}: ${text ?? placeholder}`}
        trailing={<Icon name="chevron-down" />}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
