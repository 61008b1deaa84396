import { workFieldsSchema } from '@/core/records/work';
import * as schema from '@/db/schema';
import { commitWrite } from '@/stores/database';

import { insertSampleRecords } from '../../dev/sample/insertSampleRecords';
import { createTestDatabase, readRows } from '../support/database';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  commitWrite(database, insertSampleRecords);
});

test.each(Object.keys(schema))('the sample has rows in %s', (tableName) => {
  expect(readRows(database, schema[tableName])).not.toHaveLength(0);
});

test('every sample work passes workFieldsSchema unchanged', () => {
  for (const work of readRows(database, schema.works)) {
    expect(work).toMatchObject(workFieldsSchema.parse(work));
  }
});
