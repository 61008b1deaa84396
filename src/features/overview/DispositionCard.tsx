import type { ReactNode } from 'react';

import { DISPOSITION_LABELS } from '@/features/works/workLabels';
import { useFormatter } from '@/stores/formatter';

import type { Overview } from './getOverview';
import { FigureRow, OverviewCard } from './OverviewCard';

export function DispositionCard({ overview }: { overview: Overview }): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const { kept, gifted, sold } = overview.dispositionCounts;
  return (
    <OverviewCard title="Where they went">
      <FigureRow label={DISPOSITION_LABELS.kept} value={formatNumber(kept)} />
      <FigureRow label={DISPOSITION_LABELS.gifted} value={formatNumber(gifted)} />
      <FigureRow
        label={DISPOSITION_LABELS.sold}
        value={formatNumber(sold)}
        detail={sold > 0 && `${formatMoney(overview.sales.total)} in sales`}
      />
    </OverviewCard>
  );
}
