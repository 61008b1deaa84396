import { useServices } from '@/services/services';
import { useDatabaseWrite, type WriteOperation } from '@/stores/database';
import { UserFacingError } from '@/stores/runUserAction';

import type { EditablePhoto } from './editablePhoto';
import { SAVE_FAILURE_TEXT } from './photoTexts';

type PhotoFile = Pick<EditablePhoto, 'fileUri'>;

/**
 * Returns a write for operations that add or delete photo rows. It saves the files of the staged
 * `photos`, commits `operation`, then deletes the files of the photos that `operation` returns.
 * In that order a crash can leave an unused file, but never a row without its file.
 */
export function usePhotoWrite(): (
  operation: WriteOperation<PhotoFile[] | void>,
  photos?: EditablePhoto[],
) => Promise<void> {
  const { photoStore } = useServices();
  const write = useDatabaseWrite();

  async function saveFiles(photos: EditablePhoto[]): Promise<void> {
    try {
      for (const { stagedUri, fileUri } of photos) {
        if (stagedUri) await photoStore.saveFile(stagedUri, fileUri);
      }
    } catch (cause) {
      throw new UserFacingError(SAVE_FAILURE_TEXT, { cause });
    }
  }

  // A file that stays behind only takes up space, so this never fails the user's action.
  function deleteFiles(photos: PhotoFile[]): void {
    for (const { fileUri } of photos) photoStore.deleteFile(fileUri).catch(console.error);
  }

  return async (operation, photos = []) => {
    const stagedPhotos = photos.filter((photo) => photo.stagedUri);
    let unusedPhotos: PhotoFile[] | void;
    try {
      await saveFiles(stagedPhotos);
      unusedPhotos = write(operation);
    } catch (error) {
      deleteFiles(stagedPhotos);
      throw error;
    }
    deleteFiles(unusedPhotos ?? []);
  };
}
