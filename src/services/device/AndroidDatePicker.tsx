import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../datePicker';

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export function AndroidDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onDismiss: onCancel,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
      });
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      maximumDate,
      onDismiss: onCancel,
      onValueChange: (_event, date) =>
        mode === 'datetime' ? openTimeDialog(date) : onConfirm(date),
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}
