import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { useEffect, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { toOptions } from '@/components/SegmentedControl';
import { useCategories } from '@/features/categories/useCategories';
import { showMenu } from '@/stores/dialog';

import { STATUS_LABELS } from '../workLabels';
import { useWorkListState } from './workListState';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...toOptions(STATUS_LABELS)];
const setListState = useWorkListState.setState;

export function WorkFilterBar(): ReactNode {
  const { query, status, categoryId } = useWorkListState();
  const categoryOptions = [
    { value: undefined, label: 'All categories' },
    ...useCategories().map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Uncategorised' },
  ];
  const categoryLabel = categoryOptions.find(({ value }) => value === categoryId)?.label;

  const isCategoryDeleted = categoryLabel === undefined;
  useEffect(() => {
    if (isCategoryDeleted) setListState({ categoryId: undefined });
  }, [isCategoryDeleted]);

  function openCategoryMenu(): void {
    showMenu({
      title: 'Category',
      items: [
        ...categoryOptions.map(({ value, label }) => ({
          label,
          isSelected: value === categoryId,
          onPress: () => setListState({ categoryId: value }),
        })),
        { label: 'Edit categories', icon: Tags, onPress: () => router.navigate('/categories') },
      ],
    });
  }

  const hasCategoryFilter = categoryId !== undefined && !isCategoryDeleted;
  return (
    <>
      <SearchField
        label="Search works"
        value={query}
        onChange={(text) => setListState({ query: text })}
      />
      <ChipRow>
        <Chip
          kind="menu"
          filterName="Category"
          label={hasCategoryFilter ? categoryLabel : 'Category'}
          isSelected={hasCategoryFilter}
          onPress={openCategoryMenu}
        />
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === status}
            onPress={() => setListState({ status: value })}
          />
        ))}
      </ChipRow>
    </>
  );
}
