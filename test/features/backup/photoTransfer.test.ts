import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { assignMissingCovers } from '@/db/workPhotos';

import { createFakeServices } from '../../fakes/createFakeServices';
import { allowLoggedErrors, pressControl } from '../../support/actions';
import { insertPhoto, insertWork } from '../../support/records';
import { advanceTime, renderApp } from '../../support/renderApp';

const COPY_DURATION_MS = 1000;

let services;
let directory;
let fileUris;

beforeEach(async () => {
  services = await createFakeServices();
  directory = services.fileExchange.directory;
  const ownerId = insertWork(services.database).id;
  fileUris = [0, 1, 2].map((order) => insertPhoto(services.database, { ownerId, order }).fileUri);
});

function addFiles(target, addedFileUris) {
  for (const fileUri of addedFileUris) target.fileUris.add(fileUri);
}

async function startTransfer(rowName) {
  await renderApp(services, '/settings');
  await pressControl(rowName);
  await pressControl('Choose a folder');
}

describe('copying', () => {
  const startCopy = () => startTransfer('Copy photos to a folder');

  function delayCopies() {
    directory.copyPhoto.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, COPY_DURATION_MS, true)),
    );
  }

  beforeEach(() => addFiles(services.photoStore, fileUris));

  test('counts the copied and the skipped photos', async () => {
    addFiles(directory, [fileUris[0]]);

    await startCopy();

    expect(screen.getByText('Your photos are in the folder')).toBeVisible();
    expect(screen.getByLabelText('Copied: 2')).toBeVisible();
    expect(screen.getByLabelText('Already in the folder: 1')).toBeVisible();
  });

  test('leaves out a photo whose file is missing', async () => {
    services.photoStore.fileUris.delete(fileUris[0]);

    await startCopy();

    expect([...directory.fileUris].sort()).toEqual(fileUris.slice(1).sort());
  });

  test('continues after a failure and reports the copy as incomplete', async () => {
    allowLoggedErrors();
    directory.copyPhoto.mockRejectedValueOnce(new Error('ENOSPC'));

    await startCopy();

    expect(screen.getByText('Some photos weren’t copied')).toBeVisible();
    expect(screen.getByLabelText('Copied: 2')).toBeVisible();
    expect(screen.getByLabelText(/^Failed: 1/)).toBeVisible();
  });

  test('shows its progress', async () => {
    delayCopies();

    await startCopy();
    await advanceTime(COPY_DURATION_MS);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 3 });
  });

  test.each(['Stop', 'Back'])('ends after the current photo on %s', async (buttonName) => {
    delayCopies();
    await startCopy();

    await pressControl(buttonName);
    await advanceTime(5 * COPY_DURATION_MS);

    expect(directory.copyPhoto).toHaveBeenCalledTimes(1);
  });

  test('does not start if the picker is cancelled', async () => {
    services.fileExchange.pickDirectory.mockResolvedValue(null);

    await startCopy();

    expect(screen.getByText('3 photos to copy')).toBeVisible();
  });
});

describe('restoring', () => {
  const startRestore = () => startTransfer('Restore photos from a folder');

  test('requests only the missing photos', async () => {
    addFiles(services.photoStore, fileUris.slice(1));

    await startRestore();

    expect(directory.restorePhoto.mock.calls).toEqual([[fileUris[0]]]);
  });

  test('counts the photos that the directory lacks', async () => {
    addFiles(directory, [fileUris[0]]);

    await startRestore();

    expect(screen.getByLabelText('Restored: 1')).toBeVisible();
    expect(screen.getByLabelText('Not in the folder: 2')).toBeVisible();
  });

  test('from a second directory restores only the remaining photos', async () => {
    addFiles(directory, [fileUris[0]]);
    await startRestore();
    addFiles(directory, fileUris);

    await pressControl('Choose a folder');

    expect(screen.getByText('Your photos are back')).toBeVisible();
    expect(screen.getByLabelText('Restored: 2')).toBeVisible();
  });

  test('replaces a placeholder on a screen that is already mounted', async () => {
    assignMissingCovers(services.database);
    addFiles(directory, fileUris);
    await renderApp(services);
    expect(screen.getByLabelText('Photo missing')).toBeVisible();

    await act(async () => router.navigate('/restore-photos'));
    await pressControl('Choose a folder');
    await pressControl('Done');

    expect(screen).toHavePathname('/');
    expect(screen.queryByLabelText('Photo missing')).toBeNull();
  });

  test('with no missing photo advises importing the backup first', async () => {
    addFiles(services.photoStore, fileUris);

    await renderApp(services, '/restore-photos');

    expect(screen.getByText(/Import your backup first/)).toBeVisible();
  });
});
