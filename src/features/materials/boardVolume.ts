import { Decimal } from 'decimal.js';

import { roundHalfUp } from '@/core/decimal';
import { joinDetails, type Formatter } from '@/core/formatter';
import { MM_PER_INCH } from '@/core/length';
import type { TimberFields } from '@/core/records/timber';
import { formatAmount } from '@/core/units';

// A board foot is 144 cubic inches.
const BOARD_FOOT = {
  unit: 'board_foot',
  cubicMm: Decimal.pow(MM_PER_INCH, 3).times(144),
  fractionDigits: 2,
};
const CUBIC_METRE = { unit: 'm3', cubicMm: Decimal.pow(1000, 3), fractionDigits: 4 };
const VOLUME_UNITS = { metric: [CUBIC_METRE, BOARD_FOOT], imperial: [BOARD_FOOT, CUBIC_METRE] };

/**
 * Formats the volume of one board as "0.009 m³ · 3.81 bd ft", the user's unit system first.
 * A figure that rounds to 0 is left out. The result is empty unless all three dimensions are set.
 */
export function formatBoardVolume(
  { thicknessMm, widthMm, lengthMm }: Pick<TimberFields, 'thicknessMm' | 'widthMm' | 'lengthMm'>,
  formatter: Formatter,
): string {
  if (thicknessMm === null || widthMm === null || lengthMm === null) return '';
  const volume = Decimal.mul(thicknessMm, widthMm).times(lengthMm);
  return joinDetails(
    VOLUME_UNITS[formatter.unitSystem].map(({ unit, cubicMm, fractionDigits }) => {
      const amount = roundHalfUp(volume.dividedBy(cubicMm), fractionDigits).toNumber();
      return amount > 0 && formatAmount(amount, unit, formatter);
    }),
  );
}
