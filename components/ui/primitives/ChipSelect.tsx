import type { ReactNode } from "react";

import { Chip, ChipRow } from "./Chip";
import type { SelectProps } from "./options";

interface ChipSelectProps<Value> extends SelectProps<Value> {
  /** Filter chips scroll in one line and invert when selected; value chips wrap and turn green. */
  kind?: "value" | "filter";
  /** Further chips after the options. */
  children?: ReactNode;
}

export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
  kind = "value",
  children,
}: ChipSelectProps<Value>) {
  const selectedVariant = kind === "filter" ? "selectedFilter" : "selectedValue";
  return (
    <ChipRow role="radiogroup" aria-label={label} scrolls={kind === "filter"}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          variant={option.value === value ? selectedVariant : "default"}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
