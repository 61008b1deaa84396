import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

import { PHOTO_DIRECTORY_DRAWING, TRANSFER_DONE_DRAWING } from '../backupDrawings';
import { CountCard } from '../CountCard';
import type { TransferDirection } from './transferDirections';
import { countProcessed, type TransferCounts } from './transferPhotos';

interface TransferResultProps {
  direction: TransferDirection;
  counts: TransferCounts;
}

export function TransferResult({ direction, counts }: TransferResultProps): ReactNode {
  const { texts } = direction;
  const isComplete = direction.isComplete(counts);
  const otherRows = [
    { label: texts.skippedLabel, count: counts.skipped },
    { label: 'Failed', count: counts.failed, detail: texts.failureAdvice },
    { label: 'Left when you stopped', count: counts.total - countProcessed(counts) },
  ].filter(({ count }) => count > 0);

  return (
    <ScreenScrollView>
      <EmptyState
        isCompact
        drawing={isComplete ? TRANSFER_DONE_DRAWING : PHOTO_DIRECTORY_DRAWING}
        title={isComplete ? texts.completeTitle : texts.incompleteTitle}
        message={isComplete ? texts.completeMessage : texts.incompleteMessage}
      />
      <CountCard
        rows={[{ label: texts.transferredLabel, count: counts.transferred }, ...otherRows]}
      />
    </ScreenScrollView>
  );
}
