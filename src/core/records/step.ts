import * as z from 'zod';

import { allowEmpty, instantSchema, longTextSchema, requireName } from './fields';

export const stepFieldsSchema = z.object({
  title: requireName('Give this step a title.'),
  description: longTextSchema,
  at: allowEmpty(instantSchema),
});

export type StepFields = z.output<typeof stepFieldsSchema>;
