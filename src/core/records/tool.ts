import * as z from 'zod';

import {
  allowEmpty,
  calendarDateSchema,
  longTextSchema,
  priceSchema,
  requireName,
  shortTextSchema,
} from './fields';

const MAX_INTERVAL_DAYS = 3650;
const INTERVAL_MESSAGE = `Enter a whole number of days from 1 to ${MAX_INTERVAL_DAYS}.`;

const intervalDaysSchema = z
  .int(INTERVAL_MESSAGE)
  .min(1, INTERVAL_MESSAGE)
  .max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE);

export const toolFieldsSchema = z.object({
  name: requireName('Give this tool a name.'),
  brandModel: shortTextSchema,
  purchaseDate: allowEmpty(calendarDateSchema),
  purchasePrice: allowEmpty(priceSchema),
  seller: shortTextSchema,
  intervalDays: allowEmpty(intervalDaysSchema),
  lastMaintained: allowEmpty(calendarDateSchema),
  notes: longTextSchema,
});

export type ToolFields = z.output<typeof toolFieldsSchema>;
