import { Platform } from 'react-native';

import type { Services } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { openDeviceDatabase } from './deviceDatabase';
import { createDeviceFileExchange } from './deviceFileExchange';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePhotoStore } from './devicePhotoStore';
import { createDeviceScheduler } from './deviceScheduler';
import { deviceSystemUi } from './deviceSystemUi';
import { IosDatePicker } from './IosDatePicker';

export async function createDeviceServices(): Promise<Services> {
  return {
    database: await openDeviceDatabase(),
    scheduler: createDeviceScheduler(),
    photoPicker: devicePhotoPicker,
    photoStore: devicePhotoStore,
    fileExchange: createDeviceFileExchange(),
    systemUi: deviceSystemUi,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
