import { eq } from 'drizzle-orm';

import type { Instant } from '@/core/dates';

import type { Database } from './database';
import { works } from './schema';

/** Call after changing a work or one of its children. It leaves `updatedAt` unchanged. */
export function recordWorkActivity(database: Database, workId: string, now: Instant): void {
  database.update(works).set({ lastActivityAt: now }).where(eq(works.id, workId)).run();
}
