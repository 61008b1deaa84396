import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';

export function KnowledgeScreen(): ReactNode {
  return <Screen kind="tab" title="Knowledge" />;
}
