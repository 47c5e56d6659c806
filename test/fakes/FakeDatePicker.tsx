import { TextInput } from "react-native";

import { toInstant } from "@/lib/dates/localDate";
import type { DatePickerProps } from "@/services/datePicker";

/** Confirms the date that is typed into it. */
export function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(toInstant(text))} />;
}
