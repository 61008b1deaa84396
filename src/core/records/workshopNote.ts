import * as z from 'zod';

import { longTextSchema, requireName } from './fields';

export const workshopNoteFieldsSchema = z.object({
  title: requireName('Give this note a title.'),
  body: longTextSchema,
});

export type WorkshopNoteFields = z.output<typeof workshopNoteFieldsSchema>;
