import { randomUUID } from 'node:crypto';

import { photos, steps, works } from '@/db/schema';

import { createBackupText, replaceWithText } from './backupFixtures';
import { createTestDatabase, readRows } from '../../support/database';

test('a table of several batches is imported whole and in order', async () => {
  const database = await createTestDatabase();
  const stepIds = Array.from({ length: 1001 }, () => randomUUID());
  const text = createBackupText((json) => {
    json.steps = stepIds.map((id, order) => ({ ...json.steps[0], id, order }));
  });

  replaceWithText(database, text);

  expect(readRows(database, steps).map(({ id }) => id)).toEqual(stepIds);
});

test('a work without a cover gets its first gallery photo', async () => {
  const database = await createTestDatabase();
  const text = createBackupText((json) => delete json.works[0].coverPhotoId);

  replaceWithText(database, text);

  expect(readRows(database, works)[0].coverPhotoId).toBe(readRows(database, photos)[0].id);
});
