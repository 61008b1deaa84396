import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';

export function ToolsScreen(): ReactNode {
  return <Screen kind="tab" title="Tools" />;
}
