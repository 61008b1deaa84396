import { Directory, File, Paths } from 'expo-file-system';

import { getPhotoFileName, PHOTO_DIRECTORY_NAME } from '@/core/records/photo';

import type { PhotoStore } from '../photoStore';
import { stageImage } from './stageImage';

export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

/** Every photo file access goes through here, so no `fileUri` can leave the photo directory. */
export function getPhotoFile(fileUri: string): File {
  const fileName = getPhotoFileName(fileUri);
  if (fileName === null) throw new Error(`fileUri "${fileUri}" does not end in an image file name`);
  return new File(getPhotoDirectory(), fileName);
}

export const devicePhotoStore: PhotoStore = {
  stageImage,

  async saveFile(stagedUri, fileUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(stagedUri).copy(getPhotoFile(fileUri), { overwrite: true });
  },

  async deleteFile(fileUri) {
    const file = getPhotoFile(fileUri);
    if (file.exists) file.delete();
  },

  resolveUri: (fileUri) => getPhotoFile(fileUri).uri,

  hasFile: (fileUri) => getPhotoFile(fileUri).exists,
};
