import type { ReactNode } from 'react';

import { FactCard } from '@/components/FactCard';
import type { Tool } from '@/db/schema';
import { useFormatter } from '@/stores/formatter';

export function ToolFacts({ tool }: { tool: Tool }): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const { purchaseDate, purchasePrice, seller, notes } = tool;
  const facts = [
    { label: 'Bought', value: purchaseDate && formatDate(purchaseDate) },
    { label: 'Price', value: purchasePrice && formatMoney(purchasePrice) },
    { label: 'Seller', value: seller, isFullWidth: true },
  ];
  return <FactCard facts={facts} notes={notes} />;
}
