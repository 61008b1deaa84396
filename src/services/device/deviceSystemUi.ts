import * as Linking from 'expo-linking';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUi } from '../systemUi';

export const deviceSystemUi: SystemUi = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSettings: () => Linking.openSettings(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
