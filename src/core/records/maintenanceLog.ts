import * as z from 'zod';

import { calendarDateSchema, longTextSchema } from './fields';

export const maintenanceLogFieldsSchema = z.object({
  date: calendarDateSchema,
  note: longTextSchema,
});

export type MaintenanceLogFields = z.output<typeof maintenanceLogFieldsSchema>;
