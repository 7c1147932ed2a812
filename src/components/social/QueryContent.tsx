import type { ReactNode } from 'react';

import { QueryStatus, type QueryState } from './QueryStatus';

interface QueryContentProps<Data> {
  query: QueryState & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** Renders the query's data, even if it is stale, or else its status. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryStatus query={query} /> : children(query.data);
}
