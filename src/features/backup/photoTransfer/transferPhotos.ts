import { waitForPaint } from '../waitForPaint';

const PROGRESS_INTERVAL_MS = 250;

export interface TransferCounts {
  total: number;
  transferred: number;
  skipped: number;
  failed: number;
}

interface TransferOptions {
  /** Resolves to false if it skips the photo. */
  transferPhoto: (fileUri: string) => Promise<boolean>;
  onProgress: (counts: TransferCounts) => void;
  signal: AbortSignal;
}

export function countProcessed({ transferred, skipped, failed }: TransferCounts): number {
  return transferred + skipped + failed;
}

/** Transfers one photo at a time until `signal` aborts. One failure does not stop the others. */
export async function transferPhotos(
  fileUris: string[],
  { transferPhoto, onProgress, signal }: TransferOptions,
): Promise<TransferCounts> {
  const counts = { total: fileUris.length, transferred: 0, skipped: 0, failed: 0 };
  let nextProgressTime = 0;
  for (const fileUri of fileUris) {
    if (Date.now() >= nextProgressTime) {
      onProgress({ ...counts });
      // Skipping a photo is synchronous, so a run of skips would otherwise block the Stop button.
      await waitForPaint();
      nextProgressTime = Date.now() + PROGRESS_INTERVAL_MS;
    }
    if (signal.aborted) break;
    try {
      const isTransferred = await transferPhoto(fileUri);
      counts[isTransferred ? 'transferred' : 'skipped'] += 1;
    } catch (error) {
      console.error(error);
      counts.failed += 1;
    }
  }
  return counts;
}
