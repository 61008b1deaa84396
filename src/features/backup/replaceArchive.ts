import { deleteArchive, listPhotosExcept, upsertArchive, type Archive } from '@/db/archive';
import type { Database } from '@/db/database';
import type { Photo } from '@/db/schema';
import { assignMissingCovers } from '@/db/workPhotos';

/**
 * Replaces every record with those of `archive`. Call it inside a transaction.
 * Returns the photo rows whose files are no longer used; the caller deletes them after the commit.
 */
export function replaceArchive(database: Database, archive: Archive): Photo[] {
  const unusedPhotos = listPhotosExcept(database, archive.photos);
  deleteArchive(database);
  upsertArchive(database, archive);
  assignMissingCovers(database);
  return unusedPhotos;
}
