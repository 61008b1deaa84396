import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/services';
import { ColorSchemeProvider } from '@/stores/theme';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';
import { startApp } from './startApp';

interface StartupGateProps extends PropsWithChildren {
  createServices: () => Promise<Services>;
}

/** Keeps the splash screen up until the app has started, then shows `children` or the failure. */
export function StartupGate({ createServices, children }: StartupGateProps): ReactNode {
  const [result, setResult] = useState<{ services: Services } | { error: unknown }>();

  const attemptStart = useCallback(() => {
    startApp(createServices).then(
      (services) => setResult({ services }),
      (error: unknown) => setResult({ error }),
    );
  }, [createServices]);

  useEffect(attemptStart, [attemptStart]);
  useEffect(() => {
    if (result) SplashScreen.hide();
  }, [result]);

  if (!result) return null;
  if ('services' in result)
    return <AppProviders services={result.services}>{children}</AppProviders>;
  return (
    <SafeAreaProvider>
      <ColorSchemeProvider>
        <FailureScreen
          title="Your archive can’t be opened"
          message="Nothing has been deleted. Check that your phone has free space, then try again. Don’t uninstall Kerfbook, as that would erase your archive."
          error={result.error}
          onRetry={() => {
            setResult(undefined);
            attemptStart();
          }}
        />
      </ColorSchemeProvider>
    </SafeAreaProvider>
  );
}
