import { createDevicePickedDirectory } from '@/services/device/devicePickedDirectory';

import { Directory, disk, File, resetDisk } from '../../fakes/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/fakeExpoFileSystem'));

const FILE_URI = 'photos/a.jpg';
const STORED_URI = 'file:///container/Documents/photos/a.jpg';
const DIRECTORY_URI = 'file:///usb/Kerfbook';
const EXTERNAL_URI = `${DIRECTORY_URI}/a.jpg`;

function openDirectory(uri = DIRECTORY_URI) {
  disk.directories.add(uri);
  return createDevicePickedDirectory(new Directory(uri));
}

beforeEach(resetDisk);

test('saveTextFile writes the text under its name', async () => {
  await openDirectory().saveTextFile({ name: 'a.json', mimeType: 'application/json', text: '{}' });

  expect(disk.files.get(`${DIRECTORY_URI}/a.json`)).toBe('{}');
});

describe('copyPhoto', () => {
  beforeEach(() => disk.files.set(STORED_URI, 'pixels'));

  test('copies a photo that the directory lacks', async () => {
    expect(await openDirectory().copyPhoto(FILE_URI)).toBe(true);
    expect(disk.files.get(EXTERNAL_URI)).toBe('pixels');
  });

  test('skips a file of the same name and size', async () => {
    disk.files.set(EXTERNAL_URI, 'PIXELS');

    expect(await openDirectory().copyPhoto(FILE_URI)).toBe(false);
    expect(disk.files.get(EXTERNAL_URI)).toBe('PIXELS');
  });

  test('overwrites a file of the same name and another size', async () => {
    disk.files.set(EXTERNAL_URI, 'pix');

    expect(await openDirectory().copyPhoto(FILE_URI)).toBe(true);
    expect(disk.files.get(EXTERNAL_URI)).toBe('pixels');
  });

  test('leaves no file if the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(openDirectory().copyPhoto(FILE_URI)).rejects.toThrow('ENOSPC');
    expect(disk.files.has(EXTERNAL_URI)).toBe(false);
  });
});

describe('restorePhoto', () => {
  test('creates the photo directory, keeps the source and leaves no temporary file', async () => {
    disk.files.set(EXTERNAL_URI, 'pixels');

    expect(await openDirectory().restorePhoto(FILE_URI)).toBe(true);
    expect(Object.fromEntries(disk.files)).toEqual({
      [EXTERNAL_URI]: 'pixels',
      [STORED_URI]: 'pixels',
    });
  });

  test('resolves to false if the directory lacks the file', async () => {
    expect(await openDirectory().restorePhoto(FILE_URI)).toBe(false);
  });

  test('resolves to false for an empty file', async () => {
    disk.files.set(EXTERNAL_URI, '');

    expect(await openDirectory().restorePhoto(FILE_URI)).toBe(false);
  });

  test('leaves no truncated photo if the copy is interrupted', async () => {
    disk.files.set(EXTERNAL_URI, 'pixels');
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (target) => {
      (target instanceof File ? target : new File(target, 'a.jpg')).write('pix');
      throw new Error('EIO');
    });

    await expect(openDirectory().restorePhoto(FILE_URI)).rejects.toThrow('EIO');
    expect(disk.files.has(STORED_URI)).toBe(false);
  });

  test.each([
    ['content://com.android.externalstorage.documents/tree/t/document', 'primary%3APics%2Fa.jpg'],
    ['content://com.android.externalstorage.documents/tree/t/document', '1A2B-3C4D%3Aa.jpg'],
    ['content://com.android.providers.downloads.documents/tree/t/document', 'msf%3A17'],
  ])('finds a file in %s whose document id is %s', async (directoryUri, documentId) => {
    disk.files.set(`${directoryUri}/${documentId}`, 'pixels');
    disk.displayNames.set(`${directoryUri}/${documentId}`, 'a.jpg');

    await openDirectory(directoryUri).restorePhoto(FILE_URI);

    expect(disk.files.get(STORED_URI)).toBe('pixels');
  });

  test('restores no other file if a provider lists names and URIs in different orders', async () => {
    disk.files.set('content://cloud/tree/1', 'other').set('content://cloud/tree/2', 'pixels');
    disk.displayNames.set('content://cloud/tree/1', 'b.jpg').set('content://cloud/tree/2', 'a.jpg');
    jest.spyOn(Directory.prototype, 'info').mockReturnValueOnce({ files: ['a.jpg', 'b.jpg'] });

    await expect(openDirectory('content://cloud/tree').restorePhoto(FILE_URI)).rejects.toThrow();
    expect(disk.files.has(STORED_URI)).toBe(false);
  });
});

describe.each(['copyPhoto', 'restorePhoto'])('%s', (methodName) => {
  test.each(['../SQLite/archive.db', '..'])('rejects the fileUri %s', async (fileUri) => {
    await expect(openDirectory()[methodName](fileUri)).rejects.toThrow('image file name');
  });
});
