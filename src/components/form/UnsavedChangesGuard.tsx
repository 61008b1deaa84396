import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type RefObject } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { useAppStateEffect } from '@/stores/appState';
import { showConfirmation } from '@/stores/dialog';
import { clearDraft } from '@/stores/draft';

import { useDraft } from './useDraft';

interface UnsavedChangesGuardProps {
  hasPendingTasks: boolean;
  isSaving: boolean;
  /** True once the record has been saved or deleted. */
  isFinishedRef: RefObject<boolean>;
}

/**
 * Asks before an edited form is left, and keeps it as a draft while the app is in the background.
 * It is a component so that a change of `isDirty` re-renders nothing else.
 */
export function UnsavedChangesGuard({
  hasPendingTasks,
  isSaving,
  isFinishedRef,
}: UnsavedChangesGuardProps): null {
  const navigation = useNavigation();
  const { getValues, reset } = useFormContext();
  const { isDirty } = useFormState();
  const persistDraft = useDraft(({ values }) =>
    reset({ ...getValues(), ...values }, { keepDefaultValues: true }),
  );

  useAppStateEffect('background', () => {
    if (isDirty && !isFinishedRef.current) void persistDraft(getValues());
  });

  // Not on unmount: Android unmounts the app when it destroys the activity behind the camera.
  useEffect(() => navigation.addListener('beforeRemove', clearDraft), [navigation]);

  usePreventRemove(isDirty || hasPendingTasks || isSaving, ({ data }) => {
    const leaveEditor = (): void => navigation.dispatch(data.action);
    if (isFinishedRef.current) return leaveEditor();
    // The save in progress closes the editor itself.
    if (isSaving) return;
    showConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: leaveEditor,
    });
  });

  return null;
}
