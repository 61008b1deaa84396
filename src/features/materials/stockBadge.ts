import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';

import type { Badge } from '@/components/Badge';
import type { StockItem } from '@/db/stockUsage';

import { TIMBER_KIND_LABELS } from './materialLabels';
import { isLowStock, isTimber } from './stockItem';

/** A timber's kind, or the warning of a hardware item that is running low. */
export function getStockBadge(item: StockItem): ComponentProps<typeof Badge> | null {
  if (isTimber(item))
    return {
      label: TIMBER_KIND_LABELS[item.kind],
      tone: item.kind === 'full' ? 'primary' : 'neutral',
    };
  return isLowStock(item) ? { label: 'Low stock', tone: 'warning', icon: TriangleAlert } : null;
}
