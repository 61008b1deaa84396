import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';

export function OverviewScreen(): ReactNode {
  return <Screen kind="tab" title="Overview" />;
}
