import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';

export function MaterialsScreen(): ReactNode {
  return <Screen kind="tab" title="Materials" />;
}
