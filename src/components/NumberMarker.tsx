import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/core/theme';
import { createThemedStyles } from '@/stores/theme';

import { Text } from './Text';

/** The number of an item in an ordered list of steps. */
export function NumberMarker({ number }: { number: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Text variant="smallStrong" color="primary" isTabular isCentered>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    minWidth: 28,
    alignSelf: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.primarySoft,
  },
}));
