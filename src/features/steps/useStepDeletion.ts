import type { Deletion } from '@/components/overlay/requestDeletion';
import { deleteStep, type StepWithPhotos } from '@/db/steps';
import { usePhotoWrite } from '@/features/photos/usePhotoWrite';
import { useFormatter } from '@/stores/formatter';

export function useStepDeletion(): Deletion<StepWithPhotos> {
  const { formatCount } = useFormatter();
  const writePhotos = usePhotoWrite();
  return {
    getMessage: ({ title, photos }) =>
      photos.length === 0
        ? `“${title}” will be deleted for good.`
        : `“${title}” and its ${formatCount(photos.length, 'photo')} will be deleted for good.`,
    onDelete: (step) => writePhotos((database, { now }) => deleteStep(database, step, now)),
  };
}
