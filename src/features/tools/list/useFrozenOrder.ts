import { useEffect, useMemo, useState } from 'react';

const FREEZE_DURATION_MS = 2000;

interface FrozenOrder<Item> {
  orderedItems: Item[];
  /** Keeps the current order for `FREEZE_DURATION_MS`. Another call restarts that timeout. */
  freezeOrder: () => void;
}

/** Follows the order of `items`, except while it is frozen. The items' values are always current. */
export function useFrozenOrder<Item extends { id: string }>(items: Item[]): FrozenOrder<Item> {
  const [frozenIndexes, setFrozenIndexes] = useState<Map<string, number> | null>(null);

  useEffect(() => {
    if (!frozenIndexes) return;
    const timeout = setTimeout(() => setFrozenIndexes(null), FREEZE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [frozenIndexes]);

  const orderedItems = useMemo(() => {
    if (!frozenIndexes) return items;
    const getIndex = ({ id }: Item): number => frozenIndexes.get(id) ?? frozenIndexes.size;
    return [...items].sort((first, second) => getIndex(first) - getIndex(second));
  }, [items, frozenIndexes]);

  function freezeOrder(): void {
    setFrozenIndexes(new Map(orderedItems.map(({ id }, index) => [id, index])));
  }

  return { orderedItems, freezeOrder };
}
