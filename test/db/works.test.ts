import { workFieldsSchema } from '@/core/records/work';
import { saveStep } from '@/db/steps';
import { saveWorkNote } from '@/db/workNotes';
import { addGalleryPhoto } from '@/db/workPhotos';
import { getWork, saveWork } from '@/db/works';

import { createTestDatabase } from '../support/database';
import { CREATED_AT, insertWork } from '../support/records';

const NOW = '2025-01-01T10:00:00.000Z';

let database, work;
beforeEach(async () => {
  database = await createTestDatabase();
  work = insertWork(database);
});

test('saving unchanged fields changes no timestamp', () => {
  saveWork(database, work.id, workFieldsSchema.parse(work), NOW);
  expect(getWork(database, work.id)).toEqual(work);
});

test('saving a changed field sets updatedAt and lastActivityAt', () => {
  saveWork(database, work.id, workFieldsSchema.parse({ ...work, title: 'Oak tray' }), NOW);
  expect(getWork(database, work.id)).toMatchObject({
    createdAt: CREATED_AT,
    updatedAt: NOW,
    lastActivityAt: NOW,
  });
});

test.each([
  [
    'step',
    () =>
      saveStep(database, 'a', { workId: work.id, title: 'Mill', description: '', at: null }, NOW),
  ],
  [
    'note',
    () => saveWorkNote(database, 'a', { workId: work.id, kind: 'reflection', text: 'Good' }, NOW),
  ],
  [
    'photo',
    () =>
      addGalleryPhoto(
        database,
        work.id,
        { id: 'a', fileUri: 'photos/a.jpg', width: 1, height: 1 },
        NOW,
      ),
  ],
])('adding a %s sets lastActivityAt but not updatedAt', (_child, addChild) => {
  addChild();
  expect(getWork(database, work.id)).toMatchObject({ updatedAt: CREATED_AT, lastActivityAt: NOW });
});
