import * as z from 'zod';

import { longTextSchema } from './fields';

export const WORK_NOTE_KINDS = ['reflection', 'improvement'] as const;

export type WorkNoteKind = (typeof WORK_NOTE_KINDS)[number];

export const workNoteFieldsSchema = z.object({
  kind: z.enum(WORK_NOTE_KINDS),
  text: longTextSchema,
});

export type WorkNoteFields = z.output<typeof workNoteFieldsSchema>;
