import { useEffect, useRef, useState } from 'react';

import { playCompletionHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { reloadMissingPhotos } from '@/stores/photoFiles';

import { listPhotoFiles } from './listPhotoFiles';
import type { TransferDirection } from './transferDirections';
import { transferPhotos, type TransferCounts } from './transferPhotos';

interface PhotoTransfer {
  /** How many photos the next transfer would process. */
  photoCount: number;
  /** Null until a transfer has started. */
  progress: { counts: TransferCounts; isFinished: boolean } | null;
  /** Opens the directory picker first. */
  startTransfer: () => Promise<void>;
  stopTransfer: () => void;
}

/** Leaving the screen stops the transfer after the current photo. */
export function usePhotoTransfer(direction: TransferDirection): PhotoTransfer {
  const services = useServices();
  const [fileUris, setFileUris] = useState(() => listPhotoFiles(services, direction.fileStatus));
  const [progress, setProgress] = useState<PhotoTransfer['progress']>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startTransfer(): Promise<void> {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    const directory = await services.fileExchange.pickDirectory();
    if (!directory) return;
    const counts = await transferPhotos(fileUris, {
      transferPhoto: (fileUri) => direction.transferPhoto(directory, fileUri),
      onProgress: (counts) => setProgress({ counts, isFinished: false }),
      signal: abortController.signal,
    });
    setProgress({ counts, isFinished: true });
    setFileUris(listPhotoFiles(services, direction.fileStatus));
    reloadMissingPhotos();
    if (!abortController.signal.aborted) playCompletionHaptic();
  }

  return {
    photoCount: fileUris.length,
    progress,
    startTransfer,
    stopTransfer: () => abortControllerRef.current?.abort(),
  };
}
