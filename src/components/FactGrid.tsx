import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/core/theme';

import { Text } from './Text';

const WINDOW_WIDTH_PER_COLUMN = 125;
const MAX_COLUMN_COUNT = 3;

export interface Fact {
  label: string;
  /** A fact with an empty value is left out. */
  value: string | null | undefined;
  /** Gives free text the whole line. */
  isFullWidth?: boolean;
}

/** Labelled values in as many aligned columns as the window width and text size allow. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    facts.filter((fact) => !fact.isFullWidth).length || 1,
    Math.floor(width / fontScale / WINDOW_WIDTH_PER_COLUMN) || 1,
  );
  return (
    <View style={styles.grid}>
      {facts
        .filter((fact) => fact.value)
        .map(({ label, value, isFullWidth }) => (
          <View
            key={label}
            accessible
            style={[styles.cell, { minWidth: `${100 / (isFullWidth ? 1 : columnCount) - 0.01}%` }]}
          >
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
            <Text variant={isFullWidth ? 'body' : 'bodyStrong'}>{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.sm },
  cell: { maxWidth: '100%', paddingRight: spacing.sm },
});
