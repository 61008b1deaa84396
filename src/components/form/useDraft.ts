import { useLocalSearchParams, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { saveDraft, useRecoveredDraft, type Draft } from '@/stores/draft';

/**
 * Returns a function that persists `values` with the current route. If the system ends the app, the
 * next launch reopens that route and calls `onRecover` with the draft.
 */
export function useDraft(
  onRecover: (draft: Draft) => void,
): (values: Draft['values']) => Promise<void> {
  const pathname = `/${useRoute().name}`;
  const params = useLocalSearchParams<Record<string, string>>();
  const [recoveredDraft] = useState(() => useRecoveredDraft.getState().draft);

  const recoverDraft = useEffectEvent(() => {
    if (recoveredDraft?.pathname !== pathname) return;
    useRecoveredDraft.setState({ draft: null });
    onRecover(recoveredDraft);
  });
  useEffect(() => recoverDraft(), []);

  return (values) => saveDraft({ pathname, params, values });
}
