import { useContext, useRef, useState } from 'react';

import { useDraft } from '@/components/form/useDraft';
import { TrackEditorTaskContext } from '@/components/form/useEditorTasks';
import { toPhotoFileUri } from '@/core/records/photo';
import { createId } from '@/services/ids';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/stores/dialog';
import { clearDraft, useIsAwaitingPhoto, type Draft } from '@/stores/draft';
import { runUserAction } from '@/stores/runUserAction';
import { showSnackbar } from '@/stores/snackbar';

import type { EditablePhoto } from './editablePhoto';
import { getIntakeFailureText, LOST_PHOTO_TEXT, PHOTO_SOURCE_TEXTS } from './photoTexts';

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
  const trackEditorTask = useContext(TrackEditorTaskContext);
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

  function startStaging(sourceUris: string[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    if (sourceUris.length > limit) {
      showSnackbar({
        text: `There is room for only ${limit} of these ${sourceUris.length} photos.`,
      });
    }
    const task = stagePhotos(sourceUris.slice(0, limit));
    trackEditorTask?.(task);
    return task;
  }

  // Android does not always keep the result of a picker whose activity it destroyed.
  async function recoverPhotos(): Promise<void> {
    const sourceUris = await photoPicker.takePendingPhotos();
    if (sourceUris.length > 0) await startStaging(sourceUris);
    else showSnackbar({ text: LOST_PHOTO_TEXT, isError: true });
  }

  const persistDraft = useDraft(({ isAwaitingPhoto }) => {
    if (isAwaitingPhoto) runUserAction(recoverPhotos, LOST_PHOTO_TEXT);
  });

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (await photoPicker.requestPermission(source)) {
      await persistDraft(getDraftValues?.() ?? {});
      // The draft outlasts the staging, whose memory use can also make the system end the app.
      await photoPicker.pickPhotos(source, limit).then(startStaging).finally(clearDraft);
    } else {
      showConfirmation({
        ...PHOTO_SOURCE_TEXTS[source].permissionDenied,
        confirmLabel: 'Open settings',
        cancelLabel: 'Not now',
        onConfirm: systemUi.openSettings,
      });
    }
  }

  function setIsPicking(isPicking: boolean): void {
    isPickingRef.current = isPicking;
    useIsAwaitingPhoto.setState(isPicking);
  }

  function addPhotos(source: PhotoSource): void {
    if (isPickingRef.current) return;
    setIsPicking(true);
    runUserAction(
      () => pickPhotos(source).finally(() => setIsPicking(false)),
      PHOTO_SOURCE_TEXTS[source].openFailure,
    );
  }

  return { addPhotos, isFull: limit <= 0, progress };
}
