import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { matchesSearch, normalizeText } from "@/lib/text/search";

import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import type { Option, SelectProps } from "./options";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

const MAX_UNSEARCHED_OPTION_COUNT = 5;

interface SheetOption<Value> extends Option<Value> {
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SelectProps<Value, SheetOption<Value>> {
  onClose: () => void;
  searchLabel?: string;
  /** Offers the search text itself as a value. */
  createValue?: (text: string) => Value;
}

/** Picks one option. A long list is searchable. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  searchLabel,
  createValue,
}: OptionSheetProps<Value>) {
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");

  function renderOption(option: SheetOption<Value>) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        haptic="selection"
        variant={isSelected ? "selected" : "outlined"}
        title={option.label}
        subtitle={option.detail}
        icon={option.icon}
        leading={option.leading}
        trailing={isSelected && <Icon name="check-circle" color="brand" />}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (!createValue && options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet title={label} onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    );
  }

  const text = searchText.trim();
  const matches = options.filter((option) => matchesSearch(text, [option.label, option.detail]));
  if (
    createValue &&
    text !== "" &&
    !matches.some((option) => normalizeText(option.label) === normalizeText(text))
  ) {
    matches.push({
      value: createValue(text),
      label: translate("common.search.useText", { text }),
      icon: "plus",
    });
  }

  return (
    <Sheet isTall title={label} onClose={onClose}>
      <SearchField
        label={searchLabel ?? translate("common.search.label")}
        value={searchText}
        onChange={setSearchText}
      />
      <BottomSheetFlatList<SheetOption<Value>>
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.sm, paddingBottom: insets.bottom + spacing.lg }}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={translate("common.search.noResults")}
            message={translate("common.search.noResultsHint")}
          />
        }
      />
    </Sheet>
  );
}
