import type { Photo } from '@/db/schema';
import { useServices } from '@/services/services';
import { useDatabaseWrite, type WriteOperation } from '@/stores/database';

import type { EditablePhoto } from './editablePhoto';

/**
 * Returns a write for operations that add or delete photo rows. It saves the files of the staged
 * `photos`, commits `operation`, then deletes the files of the rows that `operation` returns.
 * In that order a crash can leave an unused file, but never a row without its file.
 */
export function usePhotoWrite(): (
  operation: WriteOperation<Photo[] | void>,
  photos?: EditablePhoto[],
) => Promise<void> {
  const { photoStore } = useServices();
  const write = useDatabaseWrite();

  // A file that stays behind only takes up space, so this never fails the user's action.
  function deleteFiles(photos: { fileUri: string }[]): void {
    for (const { fileUri } of photos) photoStore.deleteFile(fileUri).catch(console.error);
  }

  return async (operation, photos = []) => {
    let deletedPhotos: Photo[] | void;
    try {
      for (const { stagedUri, fileUri } of photos) {
        if (stagedUri) await photoStore.saveFile(stagedUri, fileUri);
      }
      deletedPhotos = write(operation);
    } catch (error) {
      deleteFiles(photos.filter((photo) => photo.stagedUri));
      throw error;
    }
    deleteFiles(deletedPhotos ?? []);
  };
}
