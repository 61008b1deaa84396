import { readPhotoFileUris } from '@/db/archive';
import type { Services } from '@/services/services';

export type PhotoFileStatus = 'present' | 'missing';

/** Returns the `fileUri` of each photo row whose file has `status`. */
export function listPhotoFiles(
  { database, photoStore }: Services,
  status: PhotoFileStatus,
): string[] {
  const fileUris = [...readPhotoFileUris(database).values()];
  return fileUris.filter((fileUri) => photoStore.hasFile(fileUri) === (status === 'present'));
}
