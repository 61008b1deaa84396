import { maintenanceLogs } from '@/db/schema';
import { deleteTool, listToolSellers } from '@/db/tools';

import { createTestDatabase, readRows } from '../support/database';
import { insertMaintenanceLog, insertTool } from '../support/records';

test('deleteTool deletes the logs of that tool only', async () => {
  const database = await createTestDatabase();
  const deletedLog = insertMaintenanceLog(database, { toolId: insertTool(database).id });
  const otherLog = insertMaintenanceLog(database, { toolId: insertTool(database).id });
  deleteTool(database, deletedLog.toolId);
  expect(readRows(database, maintenanceLogs)).toEqual([otherLog]);
});

test('listToolSellers returns distinct non-empty sellers, most used first', async () => {
  const database = await createTestDatabase();
  for (const seller of ['Auction', '', 'Market', 'Market']) insertTool(database, { seller });
  expect(listToolSellers(database)).toEqual(['Market', 'Auction']);
});
