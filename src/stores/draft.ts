import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';

import { readStoredJson } from './readStoredJson';

const STORAGE_KEY = 'draft';

const draftSchema = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.string()),
  values: z.record(z.string(), z.unknown()),
  isAwaitingPhoto: z.boolean(),
});

/** The route and unsaved form values of a screen, kept in case the system ends the app. */
export type Draft = z.infer<typeof draftSchema>;

/** Holds the draft found at launch until its screen has taken it. */
export const useRecoveredDraft = create<{ draft: Draft | null }>(() => ({ draft: null }));

/** True from when a photo picker opens until its photos have been processed. */
export const useIsAwaitingPhoto = create<boolean>(() => false);

export async function loadDraft(): Promise<void> {
  useRecoveredDraft.setState({ draft: await readStoredJson(STORAGE_KEY, draftSchema) });
}

/** Never rejects: a draft is a precaution, and a failure to write it must not block the editor. */
export async function saveDraft(draft: Omit<Draft, 'isAwaitingPhoto'>): Promise<void> {
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...draft, isAwaitingPhoto: useIsAwaitingPhoto.getState() }),
  ).catch(console.error);
}

export function clearDraft(): void {
  AsyncStorage.removeItem(STORAGE_KEY).catch(console.error);
}
