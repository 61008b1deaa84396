import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { StartupGate } from '@/features/shell/StartupGate';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app');

export function App({ createServices }: { createServices: () => Promise<Services> }): ReactNode {
  return (
    <StartupGate createServices={createServices}>
      <ExpoRoot context={routes} />
    </StartupGate>
  );
}
