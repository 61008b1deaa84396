import { screen } from 'expo-router/testing-library';

import { materialUses } from '@/db/schema';

import { createFakeServices } from '../../fakes/createFakeServices';
import { enterText, pressControl } from '../../support/actions';
import { readRows } from '../../support/database';
import { insertHardware, insertMaterialUse, insertTimber, insertWork } from '../../support/records';
import { renderApp } from '../../support/renderApp';

describe.each([
  {
    noun: 'timber',
    segment: 'Timber',
    name: 'Walnut',
    column: 'timberId',
    insertItem: insertTimber,
  },
  {
    noun: 'hardware',
    segment: 'Hardware',
    name: 'Brass screw',
    column: 'hardwareId',
    insertItem: insertHardware,
  },
])('$noun detail', ({ noun, segment, name, column, insertItem }) => {
  let database;
  let work;

  beforeEach(async () => {
    const services = await createFakeServices();
    database = services.database;
    work = insertWork(database, { title: 'Serving tray' });
    insertMaterialUse(database, { workId: work.id, [column]: insertItem(database).id, amount: 4 });
    await renderApp(services, '/materials');
    await pressControl(segment, 'radio');
    await pressControl(new RegExp(`^${name}`));
  });

  test('a listed use opens its work', async () => {
    await pressControl('Serving tray · 4 pieces');
    expect(screen).toHavePathname(`/works/${work.id}`);
  });

  test('an edited quantity shows in the list', async () => {
    await pressControl(`Edit ${noun}`);
    await enterText('Quantity', '7');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /7 pieces · 4 of 7 used$/ })).toBeVisible();
  });

  test('deletion returns to the list and keeps the use as free text', async () => {
    await pressControl(`Edit ${noun}`);
    await pressControl(`Delete ${noun}`);
    await pressControl('Delete');

    expect(screen.getByText(`No ${noun} yet`)).toBeVisible();
    expect(readRows(database, materialUses)).toMatchObject([{ [column]: null, freeText: name }]);
  });
});

test.each(['/timbers/unknown', '/hardware/unknown'])(
  '%s shows the not-found screen',
  async (url) => {
    await renderApp(await createFakeServices(), url);
    expect(screen.getByText(/isn’t here$/)).toBeVisible();
  },
);
