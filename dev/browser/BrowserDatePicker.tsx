import { fontFamilies, radii, spacing } from '@/core/theme';
import type { DatePickerProps } from '@/services/datePicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';

const INPUT_STYLE = {
  padding: spacing.md,
  border: '1px solid',
  borderRadius: radii.control,
  font: `16px ${fontFamilies.regular}`,
};

export function BrowserDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
  renderSheet,
}: DatePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  const [text, setText] = useState(lightFormat(initialValue, pattern));
  return renderSheet(
    <input
      aria-label="Picked date"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      value={text}
      max={maximumDate && lightFormat(maximumDate, pattern)}
      onChange={(event) => setText(event.target.value)}
      style={INPUT_STYLE}
    />,
    () => (text === '' ? onCancel() : onConfirm(parseISO(text))),
  );
}
