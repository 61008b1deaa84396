import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/formatter';
import { sizes, spacing } from '@/core/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** When set, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A row of a menu, a picker or a settings group. Its parent supplies the side padding. */
export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={joinDetails([label, detail])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={isTextLarge ? 4 : 2}
        >
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="textSecondary" numberOfLines={isTextLarge ? 8 : 3}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
