import type { Database } from '@/db/database';
import * as schema from '@/db/schema';
import { commitWrite } from '@/stores/database';

import { insertSampleRecords } from './insertSampleRecords';

function hasRecords(database: Database): boolean {
  return Object.values(schema).some(
    (table) => database.select().from(table).limit(1).all().length > 0,
  );
}

/** Does nothing unless every table is empty. */
export async function loadSampleWorkshop(database: Database): Promise<void> {
  if (hasRecords(database)) return;
  commitWrite(database, insertSampleRecords);
}
