import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { preferencesSchema, type Preferences } from '@/core/preferences';

import { readStoredJson } from './readStoredJson';

const STORAGE_KEY = 'preferences';
const FALLBACK_CURRENCY = 'USD';

function getDefaultPreferences(): Preferences {
  return {
    theme: 'system',
    currency: getLocales()[0].currencyCode ?? FALLBACK_CURRENCY,
    unitSystem: 'metric',
  };
}

export const usePreferences = create<Preferences>(getDefaultPreferences);

/** Applies `changes` at once. The promise rejects if they could not be persisted. */
export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}

/** The first launch persists the defaults, so a later change of region does not relabel prices. */
export async function loadPreferences(): Promise<void> {
  const stored = await readStoredJson(STORAGE_KEY, preferencesSchema.partial());
  if (stored) usePreferences.setState({ ...getDefaultPreferences(), ...stored });
  else await updatePreferences(getDefaultPreferences());
}
