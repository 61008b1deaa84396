import { router, type Href } from 'expo-router';

export function getToolHref(toolId: string): Href {
  return { pathname: '/tools/[toolId]', params: { toolId } };
}

export function openToolEditor(toolId: string): void {
  router.navigate({ pathname: '/tool-editor', params: { toolId } });
}

/** Without a `logId`, the editor adds a log. */
export function openMaintenanceEditor(params: { toolId: string; logId?: string }): void {
  router.navigate({ pathname: '/maintenance-editor', params });
}
