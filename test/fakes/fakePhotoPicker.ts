export function createFakePhotoPicker() {
  return {
    requestPermission: jest.fn(async () => true),
    pickPhotos: jest.fn(async () => ['file:///picked/original.heic']),
    takePendingPhotos: jest.fn(async () => []),
  };
}
