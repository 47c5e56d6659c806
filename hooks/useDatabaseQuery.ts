import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Database } from "@/db/database";
import type { Page } from "@/db/rows";

import { useAppInstance } from "./useAppInstance";

const PAGE_SIZE = 30;

/**
 * Reads from the database, and again after each command. A screen in the background reads when it
 * regains focus. `queryKey` must hold every value that `read` uses.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data | Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useAppInstance();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** Reads the initial values of a form: fresh each time it opens, and never again while it is open. */
export function useSnapshotQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Data | Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useAppInstance();
  return useQuery({ queryKey, queryFn: () => read(database), staleTime: "static", gcTime: 0 });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}

/** Like `useDatabaseQuery`, for a list that is read one page at a time. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, page: Page) => Item[],
): PagedQuery<Item> {
  const { database } = useAppInstance();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
