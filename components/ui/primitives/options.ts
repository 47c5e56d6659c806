import type { IconName } from "@/constants/icons";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of every control that selects one of several options. */
export interface SelectProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}
