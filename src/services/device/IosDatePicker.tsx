import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';

import { palettes } from '@/core/theme';

import type { DatePickerProps } from '../datePicker';

export function IosDatePicker({
  mode,
  initialValue,
  maximumDate,
  colorScheme,
  onConfirm,
  renderSheet,
}: DatePickerProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return renderSheet(
    <DateTimePicker
      mode={mode}
      display="inline"
      value={value}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].primary}
      onValueChange={(_event, date) => setValue(date)}
    />,
    () => onConfirm(value),
  );
}
