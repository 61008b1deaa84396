import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => unknown };
  isError?: boolean;
}

export const useSnackbar = create<{ message: SnackbarMessage | null; shownAtMs: number }>(() => ({
  message: null,
  shownAtMs: 0,
}));

export function hideSnackbar(): void {
  useSnackbar.setState({ message: null });
}

/** Shows `message` on whichever screen is focused, so it outlives the screen that raised it. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbar.setState({ message, shownAtMs: Date.now() });
  AccessibilityInfo.announceForAccessibility(
    message.action ? `${message.text} ${message.action.label} is available.` : message.text,
  );
}
