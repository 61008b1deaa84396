import { joinDetails, type Formatter } from '@/core/formatter';
import type { Hardware, Timber } from '@/db/schema';
import type { StockItem, WithUsedAmount } from '@/db/stockUsage';

import { HARDWARE_CATEGORY_LABELS, TIMBER_KIND_LABELS } from './materialLabels';

export function isTimber(item: StockItem): item is Timber {
  return 'species' in item;
}

export function isLowStock({ quantity, lowStock }: Hardware): boolean {
  return lowStock !== null && quantity <= lowStock;
}

export function getItemName(item: StockItem): string {
  return isTimber(item) ? item.species : item.name;
}

/** A timber's dimensions, which may be empty, or a hardware item's category. */
export function formatItemSubtitle(item: StockItem, formatter: Formatter): string {
  return isTimber(item)
    ? formatter.formatDimensions({
        thick: item.thicknessMm,
        wide: item.widthMm,
        long: item.lengthMm,
      })
    : HARDWARE_CATEGORY_LABELS[item.category];
}

/** The subtitle, for a row without a badge: "Offcut · 25 × 150 × 400 mm". */
export function describeItem(item: StockItem, formatter: Formatter): string {
  return joinDetails([
    isTimber(item) && item.kind === 'offcut' && TIMBER_KIND_LABELS.offcut,
    formatItemSubtitle(item, formatter),
  ]);
}

export function getItemSearchText(item: StockItem): string {
  return isTimber(item)
    ? `${item.species} ${item.source} ${item.storage}`
    : `${item.name} ${HARDWARE_CATEGORY_LABELS[item.category]}`;
}

/** "1.5 of 2 used", or null while nothing is used. */
export function formatUsage(
  { usedAmount, quantity }: WithUsedAmount<StockItem>,
  { formatNumber }: Formatter,
): string | null {
  return usedAmount > 0 ? `${formatNumber(usedAmount)} of ${formatNumber(quantity)} used` : null;
}
