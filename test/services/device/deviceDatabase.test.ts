import { openDatabaseSync } from 'expo-sqlite';

import { openDeviceDatabase } from '@/services/device/deviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function mockConnection(failingStatement) {
  const statements = [];
  function execute(statement) {
    if (failingStatement?.test(statement)) throw new Error('database or disk is full');
    statements.push(statement.trim());
    return { getAllSync: () => [] };
  }
  const connection = {
    execSync: execute,
    prepareSync: (statement) => ({
      executeSync: () => execute(statement),
      executeForRawResultSync: () => execute(statement),
    }),
    closeSync: jest.fn(),
  };
  openDatabaseSync.mockReturnValue(connection);
  return { connection, statements };
}

test('WAL mode is enabled before any other statement', async () => {
  const { statements } = mockConnection();
  await openDeviceDatabase();
  expect(statements[0]).toBe('PRAGMA journal_mode = WAL');
});

test('foreign keys are enabled after the migration commits', async () => {
  const { statements } = mockConnection();
  await openDeviceDatabase();
  expect(statements.slice(-2)).toEqual(['COMMIT', 'PRAGMA foreign_keys = ON']);
});

test('a failed migration rolls back and closes the connection', async () => {
  const { connection, statements } = mockConnection(/CREATE TABLE `works`/);
  await expect(openDeviceDatabase()).rejects.toThrow();
  expect(statements.at(-1)).toBe('ROLLBACK');
  expect(connection.closeSync).toHaveBeenCalled();
});
