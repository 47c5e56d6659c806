import { useState } from "react";

import { Chip, OptionSheet } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import type { listUsedTypes, TypeFilter } from "@/db/serviceHistory";
import { useLocalization } from "@/hooks/useLocalization";
import { getServiceTypeLabel } from "@/lib/service/serviceTypes";

import { EXPENSE_ICONS, getServiceTypeIcon } from "./icons";

interface TypeFilterChipProps {
  usedTypes: ReturnType<typeof listUsedTypes>;
  value: TypeFilter | null;
  onChange: (filter: TypeFilter | null) => void;
}

function getFilterKey(filter: TypeFilter | null): string {
  return `${filter?.kind}:${filter?.type}`;
}

export function TypeFilterChip({ usedTypes, value, onChange }: TypeFilterChipProps) {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const toOption = (filter: TypeFilter | null, label: string, icon: IconName) => ({
    filter,
    value: getFilterKey(filter),
    label,
    icon,
  });
  const options = [
    toOption(null, translate("service.history.allTypes"), "format-list-bulleted"),
    toOption({ kind: "service" }, translate("service.history.allServices"), "wrench-outline"),
    toOption({ kind: "expense" }, translate("service.history.allExpenses"), "receipt-text-outline"),
    ...usedTypes.serviceTypes.map((type) =>
      toOption(
        { kind: "service", type },
        getServiceTypeLabel(type, translate),
        getServiceTypeIcon(type),
      ),
    ),
    ...usedTypes.categories.map((type) =>
      toOption(
        { kind: "expense", type },
        translate(`expenses.categories.${type}`),
        EXPENSE_ICONS[type],
      ),
    ),
  ];
  const findOption = (key: string) => options.find((option) => option.value === key);
  const label = translate("service.history.typeFilter");

  return (
    <>
      <Chip
        opensPicker
        label={findOption(getFilterKey(value))?.label ?? label}
        variant={value ? "selectedFilter" : "default"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={getFilterKey(value)}
          onChange={(key) => onChange(findOption(key)?.filter ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
