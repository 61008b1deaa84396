import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { categories, photos, works, type Work } from './schema';

export interface WorkSummary extends Pick<
  Work,
  'id' | 'title' | 'status' | 'hours' | 'startDate' | 'categoryId'
> {
  categoryName: string | null;
  coverFileUri: string | null;
}

export function getWorkSearchText(work: WorkSummary): string {
  return work.title;
}

/**
 * Lists every work, most recent activity first, in one statement.
 * It is a SQL template because the query builder's per-column row mapping costs more than the query.
 */
export function listWorkSummaries(database: Database): WorkSummary[] {
  return database.all<WorkSummary>(sql`
    SELECT ${works.id}, ${works.title}, ${works.status}, ${works.hours}, ${works.startDate},
      ${works.categoryId}, ${categories.name} AS categoryName, ${photos.fileUri} AS coverFileUri
    FROM ${works}
    LEFT JOIN ${categories} ON ${categories.id} = ${works.categoryId}
    LEFT JOIN ${photos} ON ${photos.id} = ${works.coverPhotoId}
    ORDER BY ${works.lastActivityAt} DESC
  `);
}
