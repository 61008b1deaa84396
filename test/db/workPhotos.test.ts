import { deleteStep } from '@/db/steps';
import { addGalleryPhoto, deletePhoto, setCoverPhoto } from '@/db/workPhotos';
import { getWorkDetail } from '@/db/works';

import { createTestDatabase } from '../support/database';
import { CREATED_AT, insertPhoto, insertStep, insertWork } from '../support/records';

let database, workId;
const getDetail = () => getWorkDetail(database, workId);

beforeEach(async () => {
  database = await createTestDatabase();
  workId = insertWork(database).id;
  for (const id of ['a', 'b', 'c']) {
    addGalleryPhoto(
      database,
      workId,
      { id, fileUri: `photos/${id}.jpg`, width: 4, height: 3 },
      CREATED_AT,
    );
  }
});

test('the first gallery photo becomes the cover', () => {
  expect(getDetail().coverPhotoId).toBe('a');
});

test.each([
  ['b', 'b', 'c'],
  ['c', 'c', 'a'],
  ['c', 'a', 'c'],
])('with cover %s, deleting %s leaves cover %s', (coverId, deletedId, expectedId) => {
  setCoverPhoto(database, workId, coverId, CREATED_AT);
  deletePhoto(
    database,
    getDetail().gallery.find(({ id }) => id === deletedId),
    CREATED_AT,
  );
  expect(getDetail().coverPhotoId).toBe(expectedId);
});

test('deleting every gallery photo leaves no cover', () => {
  for (const photo of getDetail().gallery) deletePhoto(database, photo, CREATED_AT);
  expect(getDetail().coverPhotoId).toBeNull();
});

test('deleting the step whose photo is the cover promotes the first gallery photo', () => {
  const step = insertStep(database, { workId });
  setCoverPhoto(
    database,
    workId,
    insertPhoto(database, { ownerType: 'step', ownerId: step.id }).id,
    CREATED_AT,
  );
  deleteStep(database, step, CREATED_AT);
  expect(getDetail().coverPhotoId).toBe('a');
});
