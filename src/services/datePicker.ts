import type { ReactNode } from 'react';

import type { ColorScheme } from '@/core/theme';

/** The picker opens when it mounts, and its parent unmounts it after `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  colorScheme: ColorScheme;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  /** Wraps an inline picker in the app's sheet. A picker that is itself a dialog does not call it. */
  renderSheet: (picker: ReactNode, onDone: () => void) => ReactNode;
}
