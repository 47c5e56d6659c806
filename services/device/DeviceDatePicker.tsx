import DatePicker from "react-native-date-picker";

import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";

import type { DatePickerProps } from "../datePicker";

export function DeviceDatePicker({ value, maximumValue, ...pickerProps }: DatePickerProps) {
  const { translate } = useLocalization();
  const theme = useTheme();
  return (
    <DatePicker
      {...pickerProps}
      modal
      open
      date={value}
      maximumDate={maximumValue}
      theme={theme.scheme}
      buttonColor={theme.colors.brand}
      confirmText={translate("common.done")}
      cancelText={translate("common.cancel")}
    />
  );
}
