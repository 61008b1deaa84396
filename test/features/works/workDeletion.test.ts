import { screen } from 'expo-router/testing-library';

import { materialUses, photos, steps, workNotes, works } from '@/db/schema';

import { insertCompleteWork } from './completeWork';
import { createFakeServices } from '../../fakes/createFakeServices';
import { allowLoggedErrors, pressControl } from '../../support/actions';
import { failWrites, readRows } from '../../support/database';
import { renderApp } from '../../support/renderApp';

let services, stateWithoutWork;

function readState() {
  return {
    rows: [works, steps, photos, materialUses, workNotes].map((table) =>
      readRows(services.database, table),
    ),
    fileUris: [...services.photoStore.fileUris],
  };
}

beforeEach(async () => {
  services = await createFakeServices();
  insertCompleteWork(services, { title: 'Another work' });
  stateWithoutWork = readState();
  await renderApp(services, `/works/${insertCompleteWork(services).id}`);
});

describe.each(['Edit work', 'More actions'])('deleting through "%s"', (entryLabel) => {
  beforeEach(async () => {
    await pressControl(entryLabel);
    await pressControl('Delete work');
  });

  test('removes exactly the rows and files of that work, step photos included', async () => {
    await pressControl('Delete');
    expect(readState()).toEqual(stateWithoutWork);
  });

  test('returns to the list', async () => {
    await pressControl('Delete');
    expect(screen).toHavePathname('/');
  });

  test('changes nothing when cancelled', async () => {
    const expectedState = readState();
    await pressControl('Cancel');
    expect(readState()).toEqual(expectedState);
  });

  test('keeps every row and file when the transaction fails', async () => {
    allowLoggedErrors();
    const expectedState = readState();
    failWrites(services.database, 'DELETE', works);
    await pressControl('Delete');
    expect(readState()).toEqual(expectedState);
    expect(screen.getByText(/That didn’t work/)).toBeVisible();
  });
});
