import { router } from 'expo-router';

/** A screen opened by a link can have no screen under it; it then returns to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
