import { randomUUID } from 'node:crypto';

import {
  deleteMaintenanceLog,
  listMaintenanceLogs,
  markToolMaintained,
  revertMaintenanceChange,
  saveMaintenanceLog,
} from '@/db/maintenanceLogs';
import { updateRecord } from '@/db/records';
import { tools } from '@/db/schema';
import { deleteTool, getTool } from '@/db/tools';

import { createTestDatabase } from '../support/database';
import { insertMaintenanceLog, insertTool } from '../support/records';

const TODAY = '2024-06-10';
const NOW = '2024-06-10T12:00:00.000Z';
const toolId = 'tool';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Inserts the tool, and returns its logs in the order of `logDates`. */
function insertHistory(lastMaintained, logDates = []) {
  insertTool(database, { id: toolId, lastMaintained });
  return logDates.map((date) => insertMaintenanceLog(database, { toolId, date, note: 'Honed' }));
}

const getLastMaintained = () => getTool(database, toolId).lastMaintained;
const listLogs = () => listMaintenanceLogs(database, toolId);
const markToday = () =>
  markToolMaintained(database, toolId, TODAY, { now: NOW, createId: randomUUID });
const saveLog = (id, date) =>
  saveMaintenanceLog(database, id, { toolId, date, note: 'Oiled' }, NOW);

describe('markToolMaintained', () => {
  test('a second call on one date returns null and adds no log', () => {
    insertHistory(null);
    markToday();
    expect(markToday()).toBeNull();
    expect(listLogs()).toMatchObject([{ date: TODAY }]);
  });

  test('adds a log when lastMaintained is already today but has none', () => {
    insertHistory(TODAY);
    markToday();
    expect(listLogs()).toMatchObject([{ date: TODAY }]);
  });

  test.each([null, '2024-05-25'])(
    'its revert restores lastMaintained %s, which no log has',
    (date) => {
      const logs = insertHistory(date, ['2024-05-01']);
      revertMaintenanceChange(database, markToday(), NOW);
      expect(getLastMaintained()).toBe(date);
      expect(listLogs()).toEqual(logs);
    },
  );

  test('its revert keeps a lastMaintained that was written afterwards', () => {
    insertHistory('2024-05-01');
    const change = markToday();
    updateRecord(database, tools, toolId, { lastMaintained: '2024-06-05' }, NOW);
    revertMaintenanceChange(database, change, NOW);
    expect(getLastMaintained()).toBe('2024-06-05');
  });

  test('its revert keeps a log for today that existed before', () => {
    const logs = insertHistory('2024-05-01', [TODAY]);
    revertMaintenanceChange(database, markToday(), NOW);
    expect(listLogs()).toEqual(logs);
  });
});

describe('saveMaintenanceLog', () => {
  test.each([
    ['2024-05-01', '2024-06-01', '2024-06-01'],
    ['2024-06-05', '2024-06-01', '2024-06-05'],
    ['2024-05-01', null, '2024-05-01'],
  ])('a new log on %s with lastMaintained %s gives %s', (date, lastMaintained, expected) => {
    insertHistory(lastMaintained);
    saveLog('new-log', date);
    expect(getLastMaintained()).toBe(expected);
  });

  test.each([
    ['2024-05-30', '2024-05-30'],
    ['2024-04-01', '2024-05-01'],
  ])('moving the log that set lastMaintained to %s gives %s', (date, expected) => {
    const [log] = insertHistory('2024-06-01', ['2024-06-01', '2024-05-01']);
    saveLog(log.id, date);
    expect(getLastMaintained()).toBe(expected);
  });

  test('editing only the note leaves the tool unchanged', () => {
    const [log] = insertHistory('2024-05-01', ['2024-06-01']);
    const tool = getTool(database, toolId);
    saveLog(log.id, log.date);
    expect(getTool(database, toolId)).toEqual(tool);
  });
});

describe('deleteMaintenanceLog', () => {
  test.each([
    [
      'the log that set the date',
      '2024-06-01',
      ['2024-06-01', '2024-04-01', '2024-05-01'],
      '2024-05-01',
    ],
    ['the only log', '2024-06-01', ['2024-06-01'], null],
    ['a log that did not set the date', '2024-06-05', ['2024-06-01', '2024-05-01'], '2024-06-05'],
  ])(
    'deleting %s with lastMaintained %s, from %j, gives %s',
    (_title, lastMaintained, logDates, expected) => {
      const [log] = insertHistory(lastMaintained, logDates);
      deleteMaintenanceLog(database, log, NOW);
      expect(getLastMaintained()).toBe(expected);
    },
  );

  test('its revert restores the identical row and lastMaintained', () => {
    const logs = insertHistory('2024-06-01', ['2024-06-01', '2024-05-01']);
    revertMaintenanceChange(database, deleteMaintenanceLog(database, logs[0], NOW), NOW);
    expect(listLogs()).toEqual(logs);
    expect(getLastMaintained()).toBe('2024-06-01');
  });

  test('its revert keeps a row with the same id that was inserted afterwards', () => {
    const [log] = insertHistory('2024-06-01', ['2024-06-01']);
    const change = deleteMaintenanceLog(database, log, NOW);
    const importedLog = insertMaintenanceLog(database, { ...log, note: 'Imported' });
    revertMaintenanceChange(database, change, NOW);
    expect(listLogs()).toEqual([importedLog]);
  });

  test('its revert restores nothing after the tool is deleted', () => {
    const [log] = insertHistory('2024-06-01', ['2024-06-01']);
    const change = deleteMaintenanceLog(database, log, NOW);
    deleteTool(database, toolId);
    revertMaintenanceChange(database, change, NOW);
    expect(listLogs()).toEqual([]);
  });
});
