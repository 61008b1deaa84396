import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { MaterialUseWithItem } from '@/db/materialUses';
import { TIMBER_STACK_DRAWING } from '@/features/materials/materialDrawings';

import { MaterialCostSummary } from './MaterialCostSummary';
import { MaterialUseRow } from './MaterialUseRow';

/** The Materials section of Work detail. */
export function MaterialUseList({ uses }: { uses: MaterialUseWithItem[] }): ReactNode {
  if (uses.length === 0) {
    return (
      <EmptyState
        isCompact
        drawing={TIMBER_STACK_DRAWING}
        title="No materials yet"
        message="List the timber and hardware that go into this piece to see what it cost."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <MaterialCostSummary uses={uses} />
      {uses.map((use) => (
        <MaterialUseRow key={use.id} use={use} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
