import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { NoMatchesState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/components/useSearch';
import { spacing } from '@/core/theme';
import type { StockItem, WithUsedAmount } from '@/db/stockUsage';

import { StockCard } from './StockCard';

interface StockListProps<Item> {
  /** The items that match the filter chips. */
  items: Item[];
  filterChips: ReactNode;
  /** The list scrolls to its top when any of these values changes. */
  filters: { query: string };
  searchLabel: string;
  /** Must keep its identity between renders. */
  getSearchText: (item: Item) => string;
  onQueryChange: (query: string) => void;
  onClearFilters: () => void;
}

function renderItem({ item }: { item: WithUsedAmount<StockItem> }): ReactElement {
  return <StockCard item={item} />;
}

/** A search field and filter chips above the matching cards. */
export function StockList<Item extends WithUsedAmount<StockItem>>({
  items,
  filterChips,
  filters,
  searchLabel,
  getSearchText,
  onQueryChange,
  onClearFilters,
}: StockListProps<Item>): ReactNode {
  const visibleItems = useSearch(items, getSearchText, filters.query);
  return (
    <>
      <View style={styles.filters}>
        <SearchField label={searchLabel} value={filters.query} onChange={onQueryChange} />
        <ChipRow>{filterChips}</ChipRow>
      </View>
      <List
        data={visibleItems}
        renderItem={renderItem}
        scrollResetKey={JSON.stringify(filters)}
        emptyState={<NoMatchesState onClear={onClearFilters} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
