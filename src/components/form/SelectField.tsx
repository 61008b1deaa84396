import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { showOptionMenu } from '../overlay/showOptionMenu';
import type { Option } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

/** One of a short, fixed list of options that is too wide for segments. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: SelectFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame focusRef={ref} errorMessage={error?.message} {...frameProps}>
      <SelectBox
        label={frameProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        hasError={!!error}
        onPress={() => showOptionMenu(frameProps.label, options, value, onChange)}
      />
    </FieldFrame>
  );
}
