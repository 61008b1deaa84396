import * as Linking from 'expo-linking';
import { Appearance } from 'react-native';

import { deviceSystemUi } from '@/services/device/deviceSystemUi';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('theme %s sets the native colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  deviceSystemUi.setTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('openSettings calls Linking.openSettings', async () => {
  await deviceSystemUi.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
