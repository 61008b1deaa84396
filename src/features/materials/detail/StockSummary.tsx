import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FactGrid, type Fact } from '@/components/FactGrid';
import { Text } from '@/components/Text';
import { getLineTotal } from '@/core/money';
import { spacing } from '@/core/theme';
import { formatAmount } from '@/core/units';
import type { StockItem } from '@/db/stockUsage';
import { useFormatter } from '@/stores/formatter';

import { getStockBadge } from '../stockBadge';
import { formatItemSubtitle, getItemName, isTimber } from '../stockItem';
import { MaterialThumbnail } from '../thumbnail/MaterialThumbnail';

/** An item's picture, name and figures. `facts` follow those that every item has. */
export function StockSummary({ item, facts }: { item: StockItem; facts: Fact[] }): ReactNode {
  const formatter = useFormatter();
  const badge = getStockBadge(item);
  const subtitle = formatItemSubtitle(item, formatter);
  const total = getLineTotal(item);
  return (
    <>
      <MaterialThumbnail item={item} size={isTimber(item) ? 176 : 112} />
      <View>
        <Text role="heading" variant="title">
          {getItemName(item)}
        </Text>
        <View style={styles.subtitle}>
          {subtitle !== '' && (
            <Text color="textSecondary" style={styles.subtitleText}>
              {subtitle}
            </Text>
          )}
          {badge && <Badge {...badge} />}
        </View>
      </View>
      <Card style={styles.card}>
        <FactGrid
          facts={[
            { label: 'Quantity', value: formatAmount(item.quantity, item.unit, formatter) },
            {
              label: 'Unit price',
              value: item.unitPrice && formatter.formatUnitPrice(item.unitPrice),
            },
            { label: 'Total', value: total && formatter.formatMoney(total) },
            ...facts,
            { label: 'Notes', value: item.notes.trim(), isFullWidth: true },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  subtitleText: { flexShrink: 1 },
  card: { paddingVertical: spacing.md },
});
