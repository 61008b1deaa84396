import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { PriceField } from '@/components/form/numericFields';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { toOptions } from '@/components/SegmentedControl';

import { DISPOSITION_LABELS } from '../workLabels';
import { workFormSchema, type WorkFormValues } from './workFormSchema';

const DISPOSITION_OPTIONS = toOptions(DISPOSITION_LABELS);

export function DispositionFields({ form }: { form: UseFormReturn<WorkFormValues> }): ReactNode {
  const { control, getValues, setValue, clearErrors } = form;
  const disposition = useWatch({ control, name: 'disposition' });

  // An invalid value in a field that is no longer shown would block Save without a visible error.
  useEffect(() => {
    for (const name of ['salePrice', 'recipient'] as const) {
      if (workFormSchema.shape[name].safeParse(getValues(name)).success) continue;
      setValue(name, null);
      clearErrors(name);
    }
  }, [disposition, getValues, setValue, clearErrors]);

  return (
    <>
      <SegmentedField
        control={control}
        name="disposition"
        label="Where it went"
        options={DISPOSITION_OPTIONS}
      />
      {disposition === 'sold' && (
        <PriceField control={control} name="salePrice" label="Sale price" isRequired />
      )}
      {disposition === 'gifted' && (
        <TextField control={control} name="recipient" label="Given to" autoCapitalize="words" />
      )}
    </>
  );
}
