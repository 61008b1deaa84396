import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/core/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { goBack } from './goBack';

export interface ScreenHeaderProps {
  /** A `tab` has a large title, a `detail` has Back, and a `modal` has Close. */
  kind: 'tab' | 'detail' | 'modal';
  title?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ kind, title, actions }: ScreenHeaderProps): ReactNode {
  const isTab = kind === 'tab';
  return (
    <View style={styles.header}>
      {kind === 'detail' && (
        <IconButton label="Back" icon={ChevronLeft} iconSize={24} onPress={goBack} />
      )}
      {kind === 'modal' && <IconButton label="Close" icon={X} iconSize={24} onPress={goBack} />}
      <View style={[styles.title, isTab && styles.tabTitle]}>
        {!!title && (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            isCentered={!isTab}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: { flex: 1 },
  tabTitle: { paddingLeft: spacing.md },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
