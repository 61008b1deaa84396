import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { NumberField } from '@/components/form/numericFields';
import { TextField } from '@/components/form/TextField';
import { quantitySchema } from '@/core/records/fields';
import type { MaterialUseFields } from '@/core/records/materialUse';
import { TIMBER_UNITS } from '@/core/records/timber';
import { areUnitsEqual, formatPluralUnit } from '@/core/units';
import { listHardware } from '@/db/hardware';
import type { StockItem } from '@/db/stockUsage';
import { listTimbers } from '@/db/timbers';
import { CalculatedValue } from '@/features/materials/editor/CalculatedValue';
import { UnitField } from '@/features/materials/editor/UnitField';
import { isTimber } from '@/features/materials/stockItem';
import { useStockItems } from '@/features/materials/useStockItems';
import { useFormatter } from '@/stores/formatter';

import { getUseCost } from './materialCost';
import { StockItemPicker } from './StockItemPicker';

const AS_USER_EDIT = { shouldDirty: true };

function getPreferredUnits(item: StockItem | null): string[] {
  if (!item) return ['piece'];
  return isTimber(item) ? [item.unit, ...TIMBER_UNITS] : [item.unit];
}

function getUnitHint(item: StockItem | null, unit: string): string | undefined {
  if (!item || areUnitsEqual(unit, item.unit)) return undefined;
  return `Your stock is counted in ${formatPluralUnit(item.unit)}, so this amount is left out of the cost.`;
}

export function MaterialUseForm({ form }: { form: UseFormReturn<MaterialUseFields> }): ReactNode {
  const { control, setValue, clearErrors } = form;
  const { formatMoney } = useFormatter();
  const timbers = useStockItems(listTimbers);
  const hardware = useStockItems(listHardware);
  const values = useWatch({ control });

  const hasStock = timbers.length + hardware.length > 0;
  const item =
    timbers.find(({ id }) => id === values.timberId) ??
    hardware.find(({ id }) => id === values.hardwareId) ??
    null;
  const unit = values.unit ?? '';
  const amount = quantitySchema.safeParse(values.amount).data;
  const cost = amount === undefined ? null : getUseCost({ item, amount, unit });

  function setMaterial(nextItem: StockItem | null, freeText: string | null): void {
    setValue('timberId', nextItem && isTimber(nextItem) ? nextItem.id : null, AS_USER_EDIT);
    setValue('hardwareId', nextItem && !isTimber(nextItem) ? nextItem.id : null, AS_USER_EDIT);
    setValue('freeText', freeText, AS_USER_EDIT);
    if (nextItem && nextItem !== item) setValue('unit', nextItem.unit, AS_USER_EDIT);
    clearErrors('freeText');
  }

  return (
    <>
      {hasStock && (
        <StockItemPicker
          timbers={timbers}
          hardware={hardware}
          selectedItem={item}
          onSelectItem={(nextItem) => setMaterial(nextItem, null)}
          onSelectText={(text) => setMaterial(null, text)}
        />
      )}
      {!item && (
        <TextField
          control={control}
          name="freeText"
          label={hasStock ? 'Or something else' : 'Material'}
          isRequired={!hasStock}
          hint={
            hasStock
              ? undefined
              : 'Timber and hardware that you add in the Materials tab can be picked here.'
          }
        />
      )}
      <NumberField control={control} name="amount" label="Amount" selectTextOnFocus />
      <UnitField
        control={control}
        name="unit"
        label="Unit"
        isLastInput
        preferredUnits={getPreferredUnits(item)}
        hint={getUnitHint(item, unit)}
      />
      <CalculatedValue label="Cost" value={cost && formatMoney(cost)} />
    </>
  );
}
