import { screen } from 'expo-router/testing-library';

import { readArchive } from '@/db/archive';

import { createFakeServices } from '../fakes/createFakeServices';
import { pickImportFile } from '../features/backup/backupActions';
import { insertWork } from '../support/records';
import { renderApp } from '../support/renderApp';

test('importing a text file containing {} shows the error and leaves the data unchanged', async () => {
  const services = await createFakeServices();
  insertWork(services.database);
  const expectedArchive = readArchive(services.database);
  await renderApp(services, '/settings');

  await pickImportFile(services, '{}', { name: 'notes.txt' });

  expect(screen.getByText("This file can't be read")).toBeVisible();
  expect(readArchive(services.database)).toEqual(expectedArchive);
});
