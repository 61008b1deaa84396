import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SegmentedControl, type Option } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface SegmentedFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string | number>[];
  /** Pressing the selected segment again sets this value. Omit it if a choice is required. */
  emptyValue?: string | null;
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  options,
  emptyValue,
  ...frameProps
}: SegmentedFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame focusRef={ref} errorMessage={fieldState.error?.message} {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={value}
        onChange={(nextValue) =>
          onChange(nextValue === value && emptyValue !== undefined ? emptyValue : nextValue)
        }
      />
    </FieldFrame>
  );
}
