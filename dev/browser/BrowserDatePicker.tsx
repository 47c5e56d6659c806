import { Button, Sheet } from "@/components/ui/primitives";
import { fontFamilies, radii, spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import { toInstant, toLocalDate, toLocalDateTime } from "@/lib/dates/localDate";
import type { DatePickerProps } from "@/services/datePicker";
import { useRef } from "react";

export function BrowserDatePicker({
  title,
  mode,
  value,
  maximumValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { translate } = useLocalization();
  const { scheme, colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatValue = (date: Date) =>
    mode === "date" ? toLocalDate(date) : toLocalDateTime(date).slice(0, 16);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(toInstant(inputRef.current.value));
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        required
        aria-label={title}
        type={mode === "date" ? "date" : "datetime-local"}
        defaultValue={formatValue(value)}
        max={maximumValue && formatValue(maximumValue)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.field,
          font: `18px ${fontFamilies.bold}`,
          colorScheme: scheme,
          color: colors.onSurface,
          background: colors.controlBackground,
        }}
      />
      <Button label={translate("common.done")} onPress={confirmValue} />
    </Sheet>
  );
}
