import { useMemo } from 'react';

import { createSearch } from '@/core/search';

/** Returns the `items` that match `query`. `getText` must keep its identity between renders. */
export function useSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const searchItems = useMemo(() => createSearch(items, getText), [items, getText]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
