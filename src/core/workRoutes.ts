import type { Href } from 'expo-router';

export function getWorkHref(workId: string): Href {
  return { pathname: '/works/[workId]', params: { workId } };
}
