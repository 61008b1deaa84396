import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/core/theme';
import { useServices } from '@/services/services';
import { hideSnackbar, useSnackbar } from '@/stores/snackbar';
import { createThemedStyles } from '@/stores/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsTextLarge } from '../useIsTextLarge';

const MESSAGE_DURATION_MS = 4000;
const LONG_MESSAGE_DURATION_MS = 8000;

/** Renders the message given to `showSnackbar`. */
export function SnackbarHost(): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { message, shownAtMs } = useSnackbar();
  const { systemUi } = useServices();

  useEffect(() => {
    if (!message) return;
    const durationMs =
      message.action || message.isError ? LONG_MESSAGE_DURATION_MS : MESSAGE_DURATION_MS;
    // Each screen mounts its own host, and navigating must not restart the duration.
    const remainingMs = shownAtMs + durationMs - Date.now();
    const timeout = setTimeout(async () => {
      // Reaching the action with a screen reader takes longer, so it stays until it is replaced.
      if (!message.action || !(await systemUi.isScreenReaderEnabled())) hideSnackbar();
    }, remainingMs);
    return () => clearTimeout(timeout);
  }, [message, shownAtMs, systemUi]);

  if (!message) return null;

  const { text, action, isError } = message;
  const isStacked = isTextLarge && !!action;
  return (
    <View
      role="status"
      style={[styles.snackbar, isStacked && styles.stacked, isError && styles.error]}
    >
      {isError && <Icon icon={CircleAlert} color="background" />}
      <Text
        variant="small"
        color="background"
        numberOfLines={isError ? undefined : 5}
        style={isStacked ? styles.stackedText : styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            return action.onPress();
          }}
        >
          <Text variant="smallStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  text: { flex: 1, marginVertical: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-end', gap: 0 },
  stackedText: { alignSelf: 'stretch', marginTop: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    marginRight: -spacing.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
