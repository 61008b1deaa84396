import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes, spacing } from '@/core/theme';

// Keeps the focused field, and an error or suggestions under it, above the keyboard and the footer.
const FOCUSED_FIELD_MARGIN = sizes.mainAction + sizes.touchTarget + spacing.xxxl;

/** Scrolls the enclosing screen so that `view` is at its top. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollIntoView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y - spacing.lg),
          animated: !isMotionReduced,
        });
      });
    },
    [isMotionReduced],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
