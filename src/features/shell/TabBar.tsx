import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/core/theme';
import { createThemedStyles, useTheme } from '@/stores/theme';

// The width that the five labels need at the default text size.
const MIN_BAR_WIDTH = 300;

/** Reads each tab's `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
          tabBarAccessibilityLabel,
        } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={tabBarAccessibilityLabel ?? title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View aria-hidden style={[styles.icon, isSelected && styles.selectedIcon]}>
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={Math.max(1, width / MIN_BAR_WIDTH)}
            >
              {title}
            </Text>
            {tabBarBadge !== undefined && (
              <View style={styles.badge}>
                <Text variant="captionStrong" color="surface" isCentered allowFontScaling={false}>
                  {tabBarBadge}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    minHeight: sizes.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  icon: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selectedIcon: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    marginLeft: spacing.sm,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.danger,
  },
}));
