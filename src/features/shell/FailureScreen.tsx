import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { SPLIT_BOARD_DRAWING } from '@/components/drawings';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { spacing } from '@/core/theme';
import { createThemedStyles } from '@/stores/theme';

import { ThemedStatusBar } from './ThemedStatusBar';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Needs neither the router nor the services, since either may be what failed. */
export function FailureScreen({ title, message, error, onRetry }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ThemedStatusBar />
      <EmptyState drawing={SPLIT_BOARD_DRAWING} title={title} message={message}>
        <Text variant="caption" color="textSecondary" isCentered selectable numberOfLines={4}>
          {String(error)}
        </Text>
      </EmptyState>
      <Button label="Retry" onPress={onRetry} style={styles.button} />
    </SafeAreaView>
  );
}

export function RenderFailureScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Everything you saved is safe."
      error={error}
      onRetry={retry}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
