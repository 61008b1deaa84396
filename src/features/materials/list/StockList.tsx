import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { NoMatchesState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/components/useSearch';
import { spacing } from '@/core/theme';
import type { StockItem, WithUsedAmount } from '@/db/stockUsage';

import { getItemSearchText } from '../stockItem';
import { StockCard } from './StockCard';

interface StockListProps {
  /** The items that match the filter chips. */
  items: WithUsedAmount<StockItem>[];
  filterChips: ReactNode;
  /** The list scrolls to its top when any of these values changes. */
  filters: { query: string };
  searchLabel: string;
  onQueryChange: (query: string) => void;
  onClearFilters: () => void;
}

function renderItem({ item }: { item: WithUsedAmount<StockItem> }): ReactElement {
  return <StockCard item={item} />;
}

/** A search field and filter chips above the matching cards. */
export function StockList({
  items,
  filterChips,
  filters,
  searchLabel,
  onQueryChange,
  onClearFilters,
}: StockListProps): ReactNode {
  const visibleItems = useSearch(items, getItemSearchText, filters.query);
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
