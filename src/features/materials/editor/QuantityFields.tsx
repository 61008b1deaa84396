import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { NumberField, PriceField } from '@/components/form/numericFields';
import { formatPluralUnit } from '@/core/units';
import type { StockItem } from '@/db/stockUsage';

import { LineTotal } from './stockCalculations';

const MIN_FIELD_WIDTH = 130;

/** The quantity and unit price of the enclosing timber or hardware form, and their product. */
export function QuantityFields({ unit }: { unit: string }): ReactNode {
  const { control } = useFormContext<Pick<StockItem, 'quantity' | 'unitPrice'>>();
  return (
    <>
      <FieldRow control={control} names={['quantity', 'unitPrice']} minFieldWidth={MIN_FIELD_WIDTH}>
        <NumberField
          control={control}
          name="quantity"
          label="Quantity"
          suffix={formatPluralUnit(unit)}
          selectTextOnFocus
        />
        <PriceField control={control} name="unitPrice" label="Unit price" />
      </FieldRow>
      <LineTotal />
    </>
  );
}
