import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';

// Quality 1 skips the picker's own compression; stageImage encodes each photo once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const devicePhotoPicker: PhotoPicker = {
  async requestPermission(source) {
    if (source === 'camera') return (await ImagePicker.requestCameraPermissionsAsync()).granted;
    const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return permission.granted || permission.accessPrivileges === 'limited';
  },

  async pickPhotos(source, limit) {
    if (source === 'camera') return getUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      // The picker reads 0 as unlimited.
      selectionLimit: Number.isFinite(limit) ? limit : 0,
    });
    return getUris(result);
  },

  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`The pending picker result is the error ${result.code}: ${result.message}`);
    }
    return result ? getUris(result) : [];
  },
};
