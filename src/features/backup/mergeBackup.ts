import type { Instant } from '@/core/dates';
import {
  mapTables,
  readPhotoFileUris,
  upsertArchive,
  type Archive,
  type RecordCounts,
  type TableName,
} from '@/db/archive';
import {
  readCategoryNames,
  readUpdateTimes,
  readWorkStates,
  releaseCategoryNames,
  setActivityTimes,
  setOrders,
  type WorkState,
} from '@/db/archiveMerge';
import type { Database } from '@/db/database';
import { assignMissingCovers } from '@/db/workPhotos';

import type { Backup } from './backupFormat';
import { findCategoryAliases } from './findCategoryAliases';
import { listOrderChanges } from './mergeOrder';

/** What became of the file's records. */
export type ImportReport = Record<'added' | 'updated' | 'unchanged', RecordCounts>;

type UpdateTimes = Record<TableName, Map<string, Instant>>;

/** Selects the records that are not stored, or that are newer than the stored ones. */
function selectChanges(backup: Backup, storedTimes: UpdateTimes): Archive {
  return mapTables((tableName) =>
    backup[tableName].filter(({ id, updatedAt }) => {
      const storedTime = storedTimes[tableName].get(id);
      return !storedTime || (updatedAt > storedTime && !backup.idsWithoutUpdatedAt.has(id));
    }),
  ) as Archive;
}

/** Drops each category whose name is taken, and moves its works to the category with that name. */
function resolveCategoryConflicts(changes: Archive, storedNames: Map<string, string>): Archive {
  const aliases = findCategoryAliases(storedNames, changes.categories);
  return {
    ...changes,
    categories: changes.categories.filter(({ id }) => !aliases.has(id)),
    works: changes.works.map((work) => ({
      ...work,
      categoryId: work.categoryId && (aliases.get(work.categoryId) ?? work.categoryId),
    })),
  };
}

/** A stored photo keeps its file, so a new photo that claims the same file is dropped. */
function resolvePhotoConflicts(changes: Archive, storedFileUris: Map<string, string>): Archive {
  const takenFileUris = new Set(storedFileUris.values());
  const droppedIds = new Set<string | null>(
    changes.photos
      .filter(({ id, fileUri }) => !storedFileUris.has(id) && takenFileUris.has(fileUri))
      .map(({ id }) => id),
  );
  return {
    ...changes,
    photos: changes.photos
      .filter(({ id }) => !droppedIds.has(id))
      .map((photo) => ({ ...photo, fileUri: storedFileUris.get(photo.id) ?? photo.fileUri })),
    works: changes.works.map((work) =>
      droppedIds.has(work.coverPhotoId) ? { ...work, coverPhotoId: null } : work,
    ),
  };
}

/** An overwritten work keeps its later activity time, and its cover if the file names none. */
function keepWorkStates(changes: Archive, storedWorks: Map<string, WorkState>): Archive {
  const works = changes.works.map((work) => {
    const { coverPhotoId, lastActivityAt } = storedWorks.get(work.id) ?? work;
    return {
      ...work,
      coverPhotoId: work.coverPhotoId ?? coverPhotoId,
      lastActivityAt: lastActivityAt > work.lastActivityAt ? lastActivityAt : work.lastActivityAt,
    };
  });
  return { ...changes, works };
}

/** A work's children can be newer in the file even where the work's own fields are not. */
function selectLaterActivity(backup: Backup, storedWorks: Map<string, WorkState>): WorkState[] {
  return backup.works.filter(({ id, lastActivityAt }) => {
    const stored = storedWorks.get(id);
    return stored && lastActivityAt > stored.lastActivityAt && !backup.idsWithoutUpdatedAt.has(id);
  });
}

function createReport(backup: Backup, changes: Archive, storedTimes: UpdateTimes): ImportReport {
  const updated = mapTables(
    (tableName) => changes[tableName].filter(({ id }) => storedTimes[tableName].has(id)).length,
  );
  return {
    added: mapTables((tableName) => changes[tableName].length - updated[tableName]),
    updated,
    unchanged: mapTables((tableName) => backup[tableName].length - changes[tableName].length),
  };
}

/** Inserts new records and overwrites older ones, and deletes none. Call it inside a transaction. */
export function mergeBackup(database: Database, backup: Backup): ImportReport {
  const storedTimes = mapTables((tableName) => readUpdateTimes(database, tableName));
  const storedWorks = readWorkStates(database);

  let changes = selectChanges(backup, storedTimes);
  changes = resolveCategoryConflicts(changes, readCategoryNames(database));
  changes = resolvePhotoConflicts(changes, readPhotoFileUris(database));
  changes = keepWorkStates(changes, storedWorks);
  const stepOrders = listOrderChanges(database, 'steps', backup, changes);
  const photoOrders = listOrderChanges(database, 'photos', backup, changes);

  const renamedCategoryIds = changes.categories
    .map(({ id }) => id)
    .filter((id) => storedTimes.categories.has(id));
  releaseCategoryNames(database, renamedCategoryIds);
  upsertArchive(database, changes);
  setActivityTimes(database, selectLaterActivity(backup, storedWorks));
  setOrders(database, 'steps', stepOrders);
  setOrders(database, 'photos', photoOrders);
  assignMissingCovers(database);
  return createReport(backup, changes, storedTimes);
}
