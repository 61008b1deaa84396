import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { spacing, type TextVariant } from '@/core/theme';
import { createThemedStyles } from '@/stores/theme';

import type { DueStatus } from './dueStatus';

const BAR_HEIGHT = 4;

interface DueProgressProps {
  status: DueStatus;
  dateVariant?: TextVariant;
}

/** The next maintenance date, how far away it is, and a bar for the elapsed interval. */
export function DueProgress({ status, dateVariant = 'smallStrong' }: DueProgressProps): ReactNode {
  const styles = useStyles();
  const { dateText, relativeText, urgency, elapsedFraction } = status;
  const isOverdue = urgency === 'overdue';
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant={dateVariant} color={isOverdue ? 'danger' : 'text'}>
          {dateText}
        </Text>
        {isOverdue ? (
          <Badge label={relativeText} tone="danger" icon={TriangleAlert} />
        ) : (
          <Text variant="small" color={urgency === 'soon' ? 'warning' : 'textSecondary'}>
            {relativeText}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, styles[urgency], { width: `${elapsedFraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: spacing.sm },
  labels: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.border },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  overdue: { backgroundColor: colors.danger },
  soon: { backgroundColor: colors.warning },
  later: { backgroundColor: colors.primary },
}));
