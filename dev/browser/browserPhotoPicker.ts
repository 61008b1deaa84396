import type { PhotoPicker } from '@/services/photoPicker';

import { pickBrowserFiles } from './pickBrowserFiles';

/** The file dialog stands in for both the camera and the library. */
export function createBrowserPhotoPicker(isDenied: boolean): PhotoPicker {
  return {
    requestPermission: async () => !isDenied,
    async pickPhotos(source, limit) {
      const files = await pickBrowserFiles({
        accept: 'image/*',
        multiple: source === 'library' && limit > 1,
      });
      return files.map((file) => URL.createObjectURL(file));
    },
    takePendingPhotos: async () => [],
  };
}
