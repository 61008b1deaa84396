import { useServices } from '@/services/services';
import { usePhotoFileRevision } from '@/stores/photoFiles';

/** Whether the file at `fileUri` exists. It checks again after photos are restored. */
export function useHasPhotoFile(fileUri: string | undefined): boolean {
  const { photoStore } = useServices();
  usePhotoFileRevision();
  return fileUri !== undefined && photoStore.hasFile(fileUri);
}
