import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { spacing } from '@/core/theme';
import { useFormatter } from '@/stores/formatter';
import { createThemedStyles } from '@/stores/theme';

import { PHOTO_DIRECTORY_DRAWING } from '../backupDrawings';
import { countProcessed, type TransferCounts } from './transferPhotos';

interface TransferProgressProps {
  title: string;
  counts: TransferCounts;
}

export function TransferProgress({ title, counts }: TransferProgressProps): ReactNode {
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormatter();
  const processedCount = countProcessed(counts);
  return (
    <EmptyState
      drawing={PHOTO_DIRECTORY_DRAWING}
      title={title}
      message="Keep Kerfbook open until it’s done."
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={counts.total}
        aria-valuenow={processedCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * processedCount) / counts.total}%` }]} />
      </View>
      <Text variant="smallStrong" isTabular>
        {formatNumber(processedCount)} of {formatCount(counts.total, 'photo')}
      </Text>
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: '80%',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
