import { showMenu } from '@/stores/dialog';

import type { Option } from '../SegmentedControl';

/** Opens a menu that chooses one of `options`, with `selectedValue` ticked. */
export function showOptionMenu<Value>(
  title: string,
  options: Option<Value>[],
  selectedValue: Value,
  onSelect: (value: Value) => unknown,
): void {
  showMenu({
    title,
    items: options.map(({ value, label }) => ({
      label,
      isSelected: value === selectedValue,
      onPress: () => onSelect(value),
    })),
  });
}
