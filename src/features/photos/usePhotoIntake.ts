import { useContext, useRef, useState } from 'react';

import { EditorTasksContext } from '@/components/form/EditorScreen';
import { useDraft } from '@/components/form/useDraft';
import { toPhotoFileUri } from '@/core/records/photo';
import { createId } from '@/services/ids';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/stores/dialog';
import { clearDraft, type Draft } from '@/stores/draft';
import { runUserAction } from '@/stores/runUserAction';
import { showSnackbar } from '@/stores/snackbar';

import type { EditablePhoto } from './editablePhoto';
import { getIntakeFailureText, PHOTO_SOURCE_TEXTS } from './photoTexts';

interface PhotoIntakeOptions {
  /** How many more photos may be added. */
  limit: number;
  /** Receives each photo once it is staged. If it rejects, only that photo fails. */
  onPhoto: (photo: EditablePhoto) => unknown;
  /** The unsaved values to recover if Android ends the app while the picker is open. */
  getDraftValues?: () => Draft['values'];
}

export interface PhotoIntake {
  addPhotos: (source: PhotoSource) => void;
  isFull: boolean;
  progress: { number: number; total: number } | null;
}

/** Picks photos and stages them one at a time, since each is decoded at full size. */
export function usePhotoIntake({
  limit,
  onPhoto,
  getDraftValues,
}: PhotoIntakeOptions): PhotoIntake {
  const { photoPicker, photoStore, systemUi } = useServices();
  const editorTasks = useContext(EditorTasksContext);
  const [progress, setProgress] = useState<PhotoIntake['progress']>(null);
  const isPickingRef = useRef(false);

  async function stagePhotos(sourceUris: string[]): Promise<void> {
    let failureCount = 0;
    for (const [index, sourceUri] of sourceUris.entries()) {
      setProgress({ number: index + 1, total: sourceUris.length });
      try {
        const { uri, width, height } = await photoStore.stageImage(sourceUri);
        const id = createId();
        await onPhoto({ id, fileUri: toPhotoFileUri(`${id}.jpg`), width, height, stagedUri: uri });
      } catch (error) {
        console.error(error);
        failureCount += 1;
      }
    }
    setProgress(null);
    if (failureCount > 0)
      showSnackbar({ text: getIntakeFailureText(failureCount, sourceUris.length), isError: true });
  }

  function startStaging(sourceUris: string[]): void {
    // Some Android pickers ignore the selection limit.
    if (sourceUris.length > limit)
      showSnackbar({
        text: `There is room for only ${limit} of these ${sourceUris.length} photos.`,
      });
    const task = stagePhotos(sourceUris.slice(0, limit));
    editorTasks?.add(task);
  }

  const persistDraft = useDraft(() => {
    runUserAction(
      async () => startStaging(await photoPicker.takePendingPhotos()),
      getIntakeFailureText(1, 1),
    );
  });

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (!(await photoPicker.requestPermission(source))) {
      showConfirmation({
        ...PHOTO_SOURCE_TEXTS[source].permissionDenied,
        confirmLabel: 'Open settings',
        cancelLabel: 'Not now',
        onConfirm: systemUi.openSettings,
      });
      return;
    }
    await persistDraft(getDraftValues?.() ?? {});
    startStaging(await photoPicker.pickPhotos(source, limit).finally(clearDraft));
  }

  function addPhotos(source: PhotoSource): void {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    runUserAction(
      () =>
        pickPhotos(source).finally(() => {
          isPickingRef.current = false;
        }),
      PHOTO_SOURCE_TEXTS[source].openFailure,
    );
  }

  return { addPhotos, isFull: limit <= 0, progress };
}
