import { and, eq, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Instant } from '@/core/dates';
import type { PhotoFields } from '@/core/records/photo';

import type { Database } from './database';
import { photos, type Photo } from './schema';

export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;
export type NewPhoto = PhotoFields & { id: string };

/** `ownerIds` is a list of ids or a subquery that selects them. */
function matchOwners(
  ownerType: Photo['ownerType'],
  ownerIds: string[] | SQLWrapper,
): SQL | undefined {
  return and(eq(photos.ownerType, ownerType), inArray(photos.ownerId, ownerIds));
}

export function listPhotos(
  database: Database,
  ownerType: Photo['ownerType'],
  ownerIds: string[] | SQLWrapper,
): Photo[] {
  return database
    .select()
    .from(photos)
    .where(matchOwners(ownerType, ownerIds))
    .orderBy(photos.order, photos.createdAt)
    .all();
}

export function appendPhotos(
  database: Database,
  owner: PhotoOwner,
  newPhotos: NewPhoto[],
  now: Instant,
): void {
  if (newPhotos.length === 0) return;
  const lastOrder = listPhotos(database, owner.ownerType, [owner.ownerId]).at(-1)?.order ?? -1;
  const rows = newPhotos.map((photo, index) => ({
    ...photo,
    ...owner,
    order: lastOrder + 1 + index,
    createdAt: now,
    updatedAt: now,
  }));
  database.insert(photos).values(rows).run();
}

/** Returns the deleted rows, whose files the caller deletes after the commit. */
export function deletePhotos(database: Database, photoIds: string[]): Photo[] {
  if (photoIds.length === 0) return [];
  return database.delete(photos).where(inArray(photos.id, photoIds)).returning().all();
}

/** Returns the deleted rows, whose files the caller deletes after the commit. */
export function deleteOwnerPhotos(
  database: Database,
  ownerType: Photo['ownerType'],
  ownerIds: string[] | SQLWrapper,
): Photo[] {
  return database.delete(photos).where(matchOwners(ownerType, ownerIds)).returning().all();
}

export interface PhotoChanges {
  addedPhotos: NewPhoto[];
  removedPhotoIds: string[];
}

/** Returns the deleted rows, whose files the caller deletes after the commit. */
export function applyPhotoChanges(
  database: Database,
  owner: PhotoOwner,
  changes: PhotoChanges,
  now: Instant,
): Photo[] {
  appendPhotos(database, owner, changes.addedPhotos, now);
  return deletePhotos(database, changes.removedPhotoIds);
}
