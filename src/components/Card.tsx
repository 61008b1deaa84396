import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/core/theme';
import { createThemedStyles } from '@/stores/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** A card that is one control. It must not contain another. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
