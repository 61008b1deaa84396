import { router } from 'expo-router';

import type { Photo } from '@/db/schema';

export function openPhotoViewer({
  id,
  ownerType,
  ownerId,
}: Pick<Photo, 'id' | 'ownerType' | 'ownerId'>): void {
  router.navigate({ pathname: '/photo-viewer', params: { photoId: id, ownerType, ownerId } });
}
