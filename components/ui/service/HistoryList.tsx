import { type ReactNode, useState } from "react";

import { ChipRow, EmptyState, MonthList, SearchField } from "@/components/ui/primitives";
import type { TypeFilter } from "@/db/serviceHistory";
import { useLocalization } from "@/hooks/useLocalization";
import { useServiceHistory, useUsedTypes } from "@/hooks/useServiceHistory";
import { ALL_TIME } from "@/lib/dates/period";

import { HistoryRow } from "./HistoryRow";
import { TypeFilterChip } from "./TypeFilterChip";

interface HistoryListProps {
  /** Null lists all vehicles. */
  vehicleId: string | null;
  header?: ReactNode;
  /** A chip to show beside the type filter. */
  extraChip?: ReactNode;
}

/** Services and expenses by month, with a type filter and a search. */
export function HistoryList({ vehicleId, header, extraChip }: HistoryListProps) {
  const { translate, formatter } = useLocalization();
  const [searchText, setSearchText] = useState("");
  const [typeFilter, setTypeFilter] = useState<TypeFilter | null>(null);
  const { data: usedTypes } = useUsedTypes(vehicleId);
  const query = useServiceHistory({
    vehicleId,
    period: ALL_TIME,
    searchText: searchText.trim(),
    ...typeFilter,
  });
  const isFiltered = searchText !== "" || typeFilter !== null;
  const showsFilters =
    usedTypes && (isFiltered || usedTypes.serviceTypes.length + usedTypes.categories.length > 0);

  return (
    <MonthList
      query={query}
      formatMonthTotal={(record) => formatter.formatMoney(record.monthTotalMilli)}
      renderItem={(record) => <HistoryRow record={record} showsVehicle={vehicleId === null} />}
      header={
        <>
          {header}
          {showsFilters && (
            <>
              <SearchField
                label={translate("service.history.search")}
                value={searchText}
                onChange={setSearchText}
              />
              <ChipRow scrolls>
                <TypeFilterChip usedTypes={usedTypes} value={typeFilter} onChange={setTypeFilter} />
                {extraChip}
              </ChipRow>
            </>
          )}
        </>
      }
      empty={
        isFiltered ? (
          <EmptyState
            icon="magnify"
            title={translate("common.search.noResults")}
            message={translate("service.history.noResultsHint")}
          />
        ) : (
          <EmptyState
            icon="wrench-outline"
            title={translate("service.history.emptyTitle")}
            message={translate("service.history.emptyMessage")}
          />
        )
      }
    />
  );
}
