import type { Deletion } from '@/components/overlay/requestDeletion';
import type { Work } from '@/db/schema';
import { deleteWork } from '@/db/works';
import { usePhotoWrite } from '@/features/photos/usePhotoWrite';

export function useWorkDeletion(): Deletion<Work> {
  const writePhotos = usePhotoWrite();
  return {
    getMessage: ({ title }) =>
      `“${title}” will be deleted for good, with its steps, photos, notes and list of materials.`,
    onDelete: ({ id }) => writePhotos((database) => deleteWork(database, id)),
    isShownOnPreviousScreen: true,
  };
}
