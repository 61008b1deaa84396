import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ExpandableText } from '@/components/ExpandableText';
import { FactGrid } from '@/components/FactGrid';
import { Text } from '@/components/Text';
import { spacing } from '@/core/theme';
import type { Tool } from '@/db/schema';
import { useFormatter } from '@/stores/formatter';

/** The purchase information and notes. Renders nothing if the tool has neither. */
export function ToolFacts({ tool }: { tool: Tool }): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const { purchaseDate, purchasePrice, seller, notes } = tool;
  const facts = [
    { label: 'Bought', value: purchaseDate && formatDate(purchaseDate) },
    { label: 'Price', value: purchasePrice && formatMoney(purchasePrice) },
    { label: 'Seller', value: seller, isFullWidth: true },
  ];
  const hasFacts = facts.some((fact) => fact.value);
  const hasNotes = notes.trim() !== '';
  if (!hasFacts && !hasNotes) return null;

  return (
    <Card style={styles.card}>
      {hasFacts && <FactGrid facts={facts} />}
      {hasNotes && (
        <View>
          <Text variant="small" color="textSecondary">
            Notes
          </Text>
          <ExpandableText text={notes} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
