import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Database } from '@/db/database';
import { getTool } from '@/db/tools';
import { useServices } from '@/services/services';
import { showSnackbar } from '@/stores/snackbar';

import { selectToolsSegment } from './list/toolsTabState';
import { getToolHref } from './toolRoutes';

function openTool(database: Database, toolId: string): void {
  if (getTool(database, toolId)) {
    router.navigate(getToolHref(toolId));
    return;
  }
  selectToolsSegment('tools');
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/tools');
  showSnackbar({ text: 'That tool has been deleted.' });
}

/**
 * Opens the tool of a tapped reminder. An open editor keeps its input, and the tool opens after it
 * closes. It is a component so that a change of route re-renders nothing else.
 */
export function ReminderTapHandler(): null {
  const { database, scheduler } = useServices();
  const isEditorOpen = useSegments()[0] === '(modals)';
  const deferredToolIdRef = useRef<string>(null);

  const handleTap = useEffectEvent((toolId: string) => {
    if (!isEditorOpen) return openTool(database, toolId);
    deferredToolIdRef.current = toolId;
    showSnackbar({ text: 'The tool will open when you’ve finished here.' });
  });
  useEffect(() => scheduler.addTapListener((toolId) => handleTap(toolId)), [scheduler]);

  useEffect(() => {
    if (isEditorOpen || deferredToolIdRef.current === null) return;
    openTool(database, deferredToolIdRef.current);
    deferredToolIdRef.current = null;
  }, [database, isEditorOpen]);

  return null;
}
