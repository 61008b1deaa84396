import type { Deletion } from '@/components/form/EditorScreen';
import type { EditorTarget } from '@/components/form/useEditorTarget';
import type { Instant } from '@/core/dates';
import type { Database } from '@/db/database';
import type { StockItem } from '@/db/stockUsage';
import { useDatabaseWrite } from '@/stores/database';
import { showSnackbar } from '@/stores/snackbar';

import { getItemName } from '../stockItem';

interface StockEditorOptions<Item, Fields> {
  target: EditorTarget<Item>;
  saveItem: (database: Database, id: string, fields: Fields, now: Instant) => void;
  deleteItem: (database: Database, item: Item) => void;
  /** Runs after an item is added, because a filter left on the list would hide it. */
  clearFilters: () => void;
  /** Confirms a new item, whose row in the alphabetical list may be off screen. */
  addedText: string;
}

/** Returns the `onSave` and `deletion` props of a timber or hardware `EditorScreen`. */
export function useStockEditorActions<Item extends StockItem, Fields>({
  target,
  saveItem,
  deleteItem,
  clearFilters,
  addedText,
}: StockEditorOptions<Item, Fields>): {
  onSave: (fields: Fields) => void;
  deletion: Deletion<Item>;
} {
  const write = useDatabaseWrite();
  return {
    onSave(fields) {
      write((database, { now }) => saveItem(database, target.id, fields, now));
      if (target.record) return;
      clearFilters();
      showSnackbar({ text: addedText });
    },
    deletion: {
      getMessage: (item) =>
        `“${getItemName(item)}” will be deleted for good. Any work that used it keeps the name and amount, but not the cost.`,
      onDelete: (item) => write((database) => deleteItem(database, item)),
      isShownOnPreviousScreen: true,
    },
  };
}
