import { Decimal } from 'decimal.js';

// A quantity has up to 17 significant digits and a price 13. The default precision of 20 would round.
const ExactDecimal = Decimal.clone({ precision: 50 });

export interface PricedLine {
  quantity: number;
  unitPrice: string | null;
}

/** Returns the unrounded sum of `quantity` × `unitPrice`, and the number of lines without a price. */
export function sumPrices(lines: PricedLine[]): { total: Decimal; unpricedCount: number } {
  let total = new ExactDecimal(0);
  let unpricedCount = 0;
  for (const lineTotal of lines.map(getLineTotal)) {
    if (lineTotal === null) unpricedCount += 1;
    else total = total.plus(lineTotal);
  }
  return { total, unpricedCount };
}

/** Returns the unrounded `quantity` × `unitPrice`, or null if there is no price. */
export function getLineTotal({ quantity, unitPrice }: PricedLine): Decimal | null {
  return unitPrice === null ? null : ExactDecimal.mul(quantity, unitPrice);
}
