import type { ReactNode } from 'react';

import { useFormatter } from '@/stores/formatter';

import type { Overview, PriceSum } from './getOverview';
import { FigureRow, OverviewCard } from './OverviewCard';

function SpendingRow({ label, sum }: { label: string; sum: PriceSum }): ReactNode {
  const { formatCount, formatMoney } = useFormatter();
  return (
    <FigureRow
      label={label}
      value={formatMoney(sum.total)}
      detail={sum.unpricedCount > 0 && `${formatCount(sum.unpricedCount, 'item')} without price`}
    />
  );
}

export function SpendingCard({ spending }: Pick<Overview, 'spending'>): ReactNode {
  return (
    <OverviewCard title="Spending">
      <SpendingRow label="Timber" sum={spending.timber} />
      <SpendingRow label="Tools" sum={spending.tools} />
      <SpendingRow label="Hardware" sum={spending.hardware} />
    </OverviewCard>
  );
}
