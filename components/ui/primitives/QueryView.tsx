import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { Screen, type ScreenProps, ScrollContent } from "./Screen";
import { Skeleton } from "./Skeleton";

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined ? <Skeleton /> : children(query.data);
}

/** QueryView for `children` that render a whole screen: the other states get a header too. */
export function QueryScreen<Data>({
  query,
  children,
  ...screenProps
}: QueryViewProps<Data> & Pick<ScreenProps, "title" | "kind">) {
  if (query.data !== undefined && !query.error) return children(query.data);
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <QueryView query={query}>{children}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
