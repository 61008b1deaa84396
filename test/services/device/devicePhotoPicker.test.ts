import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from '@/services/device/devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }] };
const CANCELLED = { canceled: true, assets: null };

test.each([true, false])('camera permission granted=%s is returned', async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await devicePhotoPicker.requestPermission('camera')).toBe(granted);
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, true],
  [{ granted: false, accessPrivileges: 'limited' }, true],
  [{ granted: false, accessPrivileges: 'none' }, false],
])('library permission %j gives %s', async (reply, expected) => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(reply);
  expect(await devicePhotoPicker.requestPermission('library')).toBe(expected);
});

test.each([
  [PICKED, ['file:///a.heic']],
  [CANCELLED, []],
])('camera result %j gives %j', async (result, expected) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  expect(await devicePhotoPicker.pickPhotos('camera', 9)).toEqual(expected);
});

test.each([
  [1, { allowsMultipleSelection: false, selectionLimit: 1 }],
  [6, { allowsMultipleSelection: true, selectionLimit: 6 }],
  [Infinity, { allowsMultipleSelection: true, selectionLimit: 0 }],
])('a limit of %d opens the library with %j', async (limit, expected) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  await devicePhotoPicker.pickPhotos('library', limit);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining(expected),
  );
});

test.each([
  [PICKED, ['file:///a.heic']],
  [CANCELLED, []],
  [null, []],
])('pending result %j gives %j', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await devicePhotoPicker.takePendingPhotos()).toEqual(expected);
});

test('a pending error result rejects', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'No data' });
  await expect(devicePhotoPicker.takePendingPhotos()).rejects.toThrow('E_FAILED');
});
