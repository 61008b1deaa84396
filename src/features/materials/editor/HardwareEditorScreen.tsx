import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/form/EditorScreen';
import { NumberField } from '@/components/form/numericFields';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useEditorTarget } from '@/components/form/useEditorTarget';
import { toOptions } from '@/components/SegmentedControl';
import { EMPTY_HARDWARE_FIELDS, hardwareFieldsSchema } from '@/core/records/hardware';
import { deleteHardware, getHardware, saveHardware } from '@/db/hardware';

import { clearHardwareFilters } from '../list/stockFilters';
import { HARDWARE_CATEGORY_LABELS } from '../materialLabels';
import { QuantityFields } from './QuantityFields';
import { UnitField } from './UnitField';
import { useStockEditorActions } from './useStockEditorActions';

const CATEGORY_OPTIONS = toOptions(HARDWARE_CATEGORY_LABELS);

export function HardwareEditorScreen(): ReactNode {
  const { hardwareId } = useLocalSearchParams<{ hardwareId?: string }>();
  const target = useEditorTarget(getHardware, hardwareId);
  const form = useEditorForm(hardwareFieldsSchema, target.record ?? EMPTY_HARDWARE_FIELDS);
  const actions = useStockEditorActions({
    target,
    saveItem: saveHardware,
    deleteItem: deleteHardware,
    clearFilters: clearHardwareFilters,
    addedText: 'Added to your hardware.',
  });
  const { control } = form;

  return (
    <EditorScreen noun="hardware" target={target} form={form} {...actions}>
      <TextField control={control} name="name" label="Name" isRequired isLastInput />
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <UnitField
        control={control}
        name="unit"
        label="Unit"
        preferredUnits={[(target.record ?? EMPTY_HARDWARE_FIELDS).unit]}
      />
      <QuantityFields />
      <NumberField
        control={control}
        name="lowStock"
        label="Low stock at"
        hint="A warning shows when the quantity is this or less."
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </EditorScreen>
  );
}
