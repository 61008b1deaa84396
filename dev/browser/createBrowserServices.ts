import type { Services } from '@/services/services';

import { openBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { openBrowserPhotoStore } from './browserPhotoStore';
import { createBrowserScheduler } from './browserScheduler';
import { loadSampleWorkshop } from '../sample/loadSampleWorkshop';

export async function createBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const database = await openBrowserDatabase();
  const photoStore = await openBrowserPhotoStore();
  if (parameters.has('sample')) await loadSampleWorkshop(database, photoStore);
  return {
    database,
    photoStore,
    scheduler: createBrowserScheduler(parameters.get('notifications') === 'denied'),
    photoPicker: createBrowserPhotoPicker(parameters.get('photos') === 'denied'),
    fileExchange: createBrowserFileExchange(),
    systemUi: {
      setTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      isScreenReaderEnabled: async () => false,
    },
    DatePicker: BrowserDatePicker,
  };
}
