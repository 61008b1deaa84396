import { insertPhoto } from '../../support/records';

export function insertPhotoWithFile({ database, photoStore }, fields) {
  const photo = insertPhoto(database, fields);
  photoStore.fileUris.add(photo.fileUri);
  return photo;
}

export function createSourceUris(count) {
  return Array.from({ length: count }, (_, index) => `file:///picked/${index}.heic`);
}
