import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { formatDecimalInput, parseDecimalInput } from '@/core/decimal';
import { parseHoursInput } from '@/core/hours';
import { formatLengthInput, parseLengthInput } from '@/core/length';
import { useFormatter } from '@/stores/formatter';

import { FieldRow } from './FieldRow';
import { ParsedField, type NumericFieldProps } from './ParsedField';

// `decimal-pad` has no "/", ":", space or quote key.
const PUNCTUATION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
// Holds "17 23/32" and the suffix.
const MIN_INCH_FIELD_WIDTH = 104;

/** The form value is a number. */
export function NumberField<Values extends FieldValues>(
  props: NumericFieldProps<Values>,
): ReactNode {
  const { decimalSeparator } = useFormatter();
  function parseNumber(text: string): number | null {
    const decimal = parseDecimalInput(text, decimalSeparator);
    return decimal === null ? null : Number(decimal);
  }
  return (
    <ParsedField
      parseText={parseNumber}
      formatValue={(value) => formatDecimalInput(value, decimalSeparator)}
      {...props}
    />
  );
}

/** The form value is a decimal string in the user's currency. */
export function PriceField<Values extends FieldValues>(
  props: NumericFieldProps<Values>,
): ReactNode {
  const { decimalSeparator, currency } = useFormatter();
  return (
    <ParsedField
      suffix={currency}
      parseText={(text) => parseDecimalInput(text, decimalSeparator)}
      formatValue={(price) => formatDecimalInput(price, decimalSeparator, 2)}
      {...props}
    />
  );
}

/** The form value is a decimal string of hours. */
export function HoursField<Values extends FieldValues>(
  props: NumericFieldProps<Values>,
): ReactNode {
  const { decimalSeparator, formatNumber } = useFormatter();
  return (
    <ParsedField
      suffix="h"
      keyboardType={PUNCTUATION_KEYBOARD}
      parseText={(text) => parseHoursInput(text, decimalSeparator)}
      formatValue={(hours) => formatDecimalInput(hours, decimalSeparator)}
      describeValue={(hours, text) =>
        parseDecimalInput(text, decimalSeparator) === null
          ? `= ${formatNumber(hours)} h`
          : undefined
      }
      {...props}
    />
  );
}

/** The form value is a number of millimetres, typed and shown in the user's unit system. */
function LengthField<Values extends FieldValues>(props: NumericFieldProps<Values>): ReactNode {
  const { decimalSeparator, unitSystem, formatLength } = useFormatter();
  const parseText = (text: string): number | null =>
    parseLengthInput(text, unitSystem, decimalSeparator);
  const formatValue = (millimetres: number): string =>
    formatLengthInput(millimetres, unitSystem, decimalSeparator);

  function describeValue(millimetres: number, text: string): string | undefined {
    const formattedText = formatValue(millimetres);
    if (text.trim() === formattedText) return undefined;
    return `${parseText(formattedText) === millimetres ? '=' : '≈'} ${formatLength(millimetres)}`;
  }

  return (
    <ParsedField
      suffix={unitSystem === 'metric' ? 'mm' : 'in'}
      keyboardType={unitSystem === 'metric' ? 'decimal-pad' : PUNCTUATION_KEYBOARD}
      parseText={parseText}
      formatValue={formatValue}
      describeValue={describeValue}
      {...props}
    />
  );
}

interface DimensionFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fields: { name: FieldPath<Values>; label: string }[];
}

/** A row of length fields. */
export function DimensionFields<Values extends FieldValues>({
  control,
  fields,
}: DimensionFieldsProps<Values>): ReactNode {
  const { unitSystem } = useFormatter();
  return (
    <FieldRow
      control={control}
      names={fields.map(({ name }) => name)}
      minFieldWidth={unitSystem === 'imperial' ? MIN_INCH_FIELD_WIDTH : undefined}
    >
      {fields.map((field) => (
        <LengthField key={field.name} control={control} {...field} />
      ))}
    </FieldRow>
  );
}
