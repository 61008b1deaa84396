import type { Decimal } from 'decimal.js';

import { getLineTotal, sumPrices, type PricedLine } from '@/core/money';
import { areUnitsEqual } from '@/core/units';
import type { MaterialUseWithItem } from '@/db/materialUses';

type CostedUse = Pick<MaterialUseWithItem, 'item' | 'amount' | 'unit'>;

interface MaterialCost {
  total: Decimal;
  /** Uses of free text, or of an item without a price. */
  unpricedCount: number;
  /** Uses of a priced item in a unit other than the item's. */
  otherUnitCount: number;
}

function toPricedLine({ item, amount, unit }: CostedUse): PricedLine {
  return {
    quantity: amount,
    unitPrice: item && areUnitsEqual(unit, item.unit) ? item.unitPrice : null,
  };
}

/** Returns `amount` × the item's unit price, or null if `use` is left out of the material cost. */
export function getUseCost(use: CostedUse): Decimal | null {
  return getLineTotal(toPricedLine(use));
}

export function getMaterialCost(uses: CostedUse[]): MaterialCost {
  const pricedUses = uses.filter(({ item }) => item !== null && item.unitPrice !== null);
  const { total, unpricedCount: otherUnitCount } = sumPrices(pricedUses.map(toPricedLine));
  return { total, unpricedCount: uses.length - pricedUses.length, otherUnitCount };
}
