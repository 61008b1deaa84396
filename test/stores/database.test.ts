import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/actions';
import { recordStatements } from '../support/database';
import { insertWork } from '../support/records';
import { renderApp } from '../support/renderApp';

let database;
beforeEach(async () => {
  const services = await createFakeServices();
  database = services.database;
  insertWork(database);
  await renderApp(services);
});

async function addHour() {
  await pressControl(/^Walnut tray/);
  await pressControl('Add time');
  const statements = await recordStatements(database, () => pressControl('1 hour'));
  await pressControl('Back');
  return statements;
}

test('a write runs the same statements with and without hidden tabs mounted', async () => {
  const expectedStatements = await addHour();
  for (const name of ['Materials', 'Tools', 'Knowledge', 'Overview', 'Works'])
    await pressControl(name, 'tab');
  expect(await addHour()).toEqual(expectedStatements);
});

test('a screen that was hidden during a write reads again when it gains focus', async () => {
  await addHour();
  expect(screen.getByText('1 h')).toBeVisible();
});

test('returning to a tab without a write in between runs no statement', async () => {
  await pressControl('Overview', 'tab');
  expect(await recordStatements(database, () => pressControl('Works', 'tab'))).toEqual([]);
});
