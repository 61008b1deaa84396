import type * as z from 'zod';

import { workFieldsSchema } from '@/core/records/work';
import { editablePhotoSchema } from '@/features/photos/editablePhoto';

/** `newCover` joins the gallery on save; the previous cover stays in it. */
export const workFormSchema = workFieldsSchema.safeExtend({
  newCover: editablePhotoSchema.nullable(),
});

export type WorkFormValues = z.output<typeof workFormSchema>;
