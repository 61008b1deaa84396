import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldError } from '@/components/form/FieldError';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { FieldProps } from '@/components/form/fieldProps';
import { SelectBox } from '@/components/form/SelectBox';
import { ListRow } from '@/components/ListRow';
import { PickerSheet } from '@/components/overlay/PickerSheet';
import { useModal } from '@/components/overlay/useModal';
import { categoryFieldsSchema } from '@/core/records/category';
import { saveCategory, type CategorySummary } from '@/db/categories';
import { createId } from '@/services/ids';
import { useDatabaseWrite } from '@/stores/database';

import { findCategoryByName, useCategories } from './useCategories';

const SUGGESTED_NAMES = ['Furniture', 'Boxes', 'Kitchen', 'Turning', 'Workshop'];

function getCategoryName(category: CategorySummary): string {
  return category.name;
}

/** The form value is a category id or null. Typing an unknown name offers to add that category. */
export function CategoryField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const categories = useCategories();
  const write = useDatabaseWrite();
  const modal = useModal();

  function addCategory(categoryName: string): void {
    const id = createId();
    write((database, { now }) => saveCategory(database, id, categoryName, now));
    field.onChange(id);
  }

  function renderAddRow(categoryName: string): ReactElement {
    return (
      <ListRow
        key={categoryName}
        icon={Plus}
        label={`Add “${categoryName}”`}
        onPress={() => modal.close(() => addCategory(categoryName))}
      />
    );
  }

  function renderHeader(query: string): ReactElement | null {
    if (query === '')
      return categories.length === 0 ? <>{SUGGESTED_NAMES.map(renderAddRow)}</> : null;
    if (findCategoryByName(categories, query)) return null;
    const issue = categoryFieldsSchema.safeParse({ name: query }).error?.issues[0];
    return issue ? <FieldError message={issue.message} /> : renderAddRow(query);
  }

  return (
    <FieldFrame label={label}>
      <SelectBox
        label={label}
        valueText={categories.find(({ id }) => id === field.value)?.name}
        placeholder="None"
        onPress={modal.open}
        onClear={() => field.onChange(null)}
      />
      <PickerSheet
        modal={modal}
        title={label}
        searchLabel="Find or add a category"
        items={categories}
        getSearchText={getCategoryName}
        getRow={(category) => ({ label: category.name, isSelected: category.id === field.value })}
        onSelect={(category) => field.onChange(category.id)}
        renderHeader={renderHeader}
      />
    </FieldFrame>
  );
}
