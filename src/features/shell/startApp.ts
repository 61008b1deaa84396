import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import * as Font from 'expo-font';

import { fontFamilies } from '@/core/theme';
import type { Services } from '@/services/services';
import { loadDraft } from '@/stores/draft';
import { loadPreferences } from '@/stores/preferences';

/** Loads everything that the first frame needs. */
export async function startApp(createServices: () => Promise<Services>): Promise<Services> {
  await Promise.all([
    loadPreferences(),
    loadDraft(),
    Font.loadAsync({
      [fontFamilies.regular]: Inter_400Regular,
      [fontFamilies.semiBold]: Inter_600SemiBold,
      [fontFamilies.serif]: SourceSerif4_600SemiBold,
    }),
  ]);
  // Last, so that the failure screen has its fonts and theme if the database does not open.
  return createServices();
}
