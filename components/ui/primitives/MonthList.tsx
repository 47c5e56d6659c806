import type { PagedQuery } from "@/hooks/useDatabaseQuery";
import { useLocalization } from "@/hooks/useLocalization";
import { getMonthPart } from "@/lib/dates/localDate";

import { List, type ListProps } from "./List";
import { QueryView } from "./QueryView";
import { SectionHeader } from "./Section";

interface MonthListProps<Item> extends Pick<ListProps<Item>, "renderItem" | "header" | "empty"> {
  /** Records, newest first. */
  query: PagedQuery<Item>;
  /** The total to show beside the month that `item` opens. */
  formatMonthTotal: (item: Item) => string;
}

/** A paged history, grouped by month, with its loading and error states. */
export function MonthList<Item extends { id: string; date: string }>({
  query,
  formatMonthTotal,
  renderItem,
  header,
  empty,
}: MonthListProps<Item>) {
  const { formatter } = useLocalization();
  const items = (!query.error && query.data) || [];
  return (
    <List
      items={items}
      getKey={(item) => item.id}
      header={header}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      renderItem={(item, index) => {
        const opensMonth = !items[index - 1]?.date.startsWith(getMonthPart(item.date));
        return (
          <>
            {opensMonth && (
              <SectionHeader
                title={formatter.formatMonthAndYear(item.date)}
                detail={formatMonthTotal(item)}
              />
            )}
            {renderItem(item, index)}
          </>
        );
      }}
    />
  );
}
