import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

import { createFakeFileExchange } from './fakeFileExchange';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStore } from './fakePhotoStore';
import { createFakeScheduler } from './fakeScheduler';
import { createTestDatabase } from '../support/database';

/** Text confirms that local time; submitting confirms the initial value. */
function FakeDatePicker({ initialValue, onConfirm }) {
  return (
    <TextInput
      aria-label="Picked date"
      onChangeText={(text) => onConfirm(parseISO(text))}
      onSubmitEditing={() => onConfirm(initialValue)}
    />
  );
}

export async function createFakeServices() {
  const photoStore = createFakePhotoStore();
  return {
    database: await createTestDatabase(),
    scheduler: createFakeScheduler(),
    photoPicker: createFakePhotoPicker(),
    photoStore,
    fileExchange: createFakeFileExchange(photoStore),
    systemUi: {
      setTheme: jest.fn(),
      openSettings: jest.fn(async () => {}),
      isScreenReaderEnabled: jest.fn(async () => false),
    },
    DatePicker: FakeDatePicker,
  };
}
