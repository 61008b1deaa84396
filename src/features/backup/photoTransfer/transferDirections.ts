import type { PickedDirectory } from '@/services/fileExchange';

import type { PhotoFileStatus } from './listPhotoFiles';
import type { TransferCounts } from './transferPhotos';

/** What differs between copying photos to a directory and restoring them from one. */
export interface TransferDirection {
  /** Selects the photos to transfer. */
  fileStatus: PhotoFileStatus;
  transferPhoto: (directory: PickedDirectory, fileUri: string) => Promise<boolean>;
  /** Whether every photo is now at its destination. */
  isComplete: (counts: TransferCounts) => boolean;
  texts: {
    screenTitle: string;
    emptyTitle: string;
    emptyMessage: string;
    /** Follows a count, as in "12 photos to copy". */
    countSuffix: string;
    instructions: string;
    progressTitle: string;
    completeTitle: string;
    completeMessage: string;
    incompleteTitle: string;
    incompleteMessage: string;
    transferredLabel: string;
    skippedLabel: string;
    failureAdvice: string;
  };
}

export const COPY_DIRECTION: TransferDirection = {
  fileStatus: 'present',
  transferPhoto: (directory, fileUri) => directory.copyPhoto(fileUri),
  isComplete: ({ total, transferred, skipped }) => transferred + skipped === total,
  texts: {
    screenTitle: 'Copy photos',
    emptyTitle: 'No photos to copy',
    emptyMessage: 'Once you add photos to your works, you can copy them to a folder from here.',
    countSuffix: 'to copy',
    instructions:
      'Choose or create a folder for them. Use the same one next time, and only new photos are copied.',
    progressTitle: 'Copying…',
    completeTitle: 'Your photos are in the folder',
    completeMessage:
      'Keep their file names as they are. Kerfbook needs them to restore the photos.',
    incompleteTitle: 'Some photos weren’t copied',
    incompleteMessage: 'Choose the same folder again to copy the rest.',
    transferredLabel: 'Copied',
    skippedLabel: 'Already in the folder',
    failureAdvice: 'Check that there is free space, or try another folder.',
  },
};

export const RESTORE_DIRECTION: TransferDirection = {
  fileStatus: 'missing',
  transferPhoto: (directory, fileUri) => directory.restorePhoto(fileUri),
  isComplete: ({ total, transferred }) => transferred === total,
  texts: {
    screenTitle: 'Restore photos',
    emptyTitle: 'No photos missing',
    emptyMessage: 'Moving to a new phone? Import your backup first, then restore its photos here.',
    countSuffix: 'missing',
    instructions:
      'Choose the folder that you copied your photos to. Photos already on this phone stay as they are.',
    progressTitle: 'Restoring…',
    completeTitle: 'Your photos are back',
    completeMessage: 'Each one is with its work, step or note again.',
    incompleteTitle: 'Some photos are still missing',
    incompleteMessage: 'Choose the folder that holds the rest, under their original file names.',
    transferredLabel: 'Restored',
    skippedLabel: 'Not in the folder',
    failureAdvice: 'Check that this phone has free space and that the folder has been downloaded.',
  },
};
