import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  isRequired?: boolean;
  /** A line under the field. An error replaces it. */
  hint?: string;
}
