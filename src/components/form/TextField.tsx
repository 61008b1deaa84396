import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip, ChipRow } from '../Chip';
import { useSearch } from '../useSearch';
import type { FieldProps } from './fieldProps';
import { InputField, type InputOptions } from './InputField';

const MAX_SUGGESTION_COUNT = 8;
const NO_SUGGESTIONS: string[] = [];

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Distinct earlier entries, best first. Those that match the text are offered as chips. */
  suggestions?: string[];
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  suggestions = NO_SUGGESTIONS,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const controller = useController({ control, name });
  const { value, onChange } = controller.field;
  const text: string = value ?? '';
  const matchingSuggestions = useSearch(suggestions, String, text);
  return (
    <InputField controller={controller} value={text} onChangeText={onChange} {...props}>
      {matchingSuggestions.length > 0 && !suggestions.includes(text) && (
        <ChipRow>
          {matchingSuggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              kind="button"
              label={suggestion}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </InputField>
  );
}
