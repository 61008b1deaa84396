import { getToday } from '@/core/dates';
import { allowEmpty, calendarDateSchema } from '@/core/records/fields';
import { maintenanceLogFieldsSchema } from '@/core/records/maintenanceLog';
import { toolFieldsSchema } from '@/core/records/tool';

// The record schemas lack this rule, because a backup from a time zone ahead can hold tomorrow.
const maintenanceDateSchema = calendarDateSchema.refine(
  (date) => date <= getToday(),
  'This date is in the future. Choose today or earlier.',
);

export const toolFormSchema = toolFieldsSchema.extend({
  lastMaintained: allowEmpty(maintenanceDateSchema),
});

export const maintenanceLogFormSchema = maintenanceLogFieldsSchema.extend({
  date: maintenanceDateSchema,
});
