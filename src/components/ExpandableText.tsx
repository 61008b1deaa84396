import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type TextVariant } from '@/core/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const COLLAPSED_LINE_COUNT = 4;
// More characters than the collapsed lines hold on any phone, so "Show more" always reveals text.
const LONG_TEXT_LENGTH = 280;

export function ExpandableText({
  text,
  variant,
}: {
  text: string;
  variant?: TextVariant;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const trimmedText = text.trim();
  const isLong =
    trimmedText.length > LONG_TEXT_LENGTH ||
    trimmedText.split('\n').length > COLLAPSED_LINE_COUNT + 1;
  const toggleLabel = isExpanded ? 'Show less' : 'Show more';
  return (
    <View>
      <Text
        variant={variant}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {trimmedText}
      </Text>
      {isLong && (
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="smallStrong" color="primary">
            {toggleLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.md },
});
