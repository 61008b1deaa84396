import { areUnitsEqual, formatPluralUnit, sumAmounts } from '@/core/units';
import type { StockItem, StockItemUse } from '@/db/stockUsage';

/** Returns a warning if saving `storedItem` with `nextUnit` would exclude `uses` from their costs. */
export function getUnitChangeHint(
  storedItem: StockItem | undefined,
  uses: StockItemUse[],
  nextUnit: string,
): string | undefined {
  if (!storedItem || areUnitsEqual(storedItem.unit, nextUnit)) return undefined;
  if (sumAmounts(uses, storedItem.unit) === 0) return undefined;
  return `Amounts already used stay in ${formatPluralUnit(storedItem.unit)}, so their works will leave them out of the cost.`;
}
