import { desc, eq } from 'drizzle-orm';

import type { CalendarDate, Instant } from '@/core/dates';
import type { MaintenanceLogFields } from '@/core/records/maintenanceLog';

import type { Database, WriteContext } from './database';
import { deleteRecord, getRecord, saveRecord, updateRecord } from './records';
import { maintenanceLogs, tools, type MaintenanceLog } from './schema';
import { getTool } from './tools';

/** What `revertMaintenanceChange` needs to undo a change to a tool's history. */
export interface MaintenanceChange {
  toolId: string;
  previousLastMaintained: CalendarDate | null;
  lastMaintained: CalendarDate | null;
  insertedLogId?: string;
  deletedLog?: MaintenanceLog;
}

/** Lists the tool's logs, latest date first. */
export function listMaintenanceLogs(database: Database, toolId: string): MaintenanceLog[] {
  return database
    .select()
    .from(maintenanceLogs)
    .where(eq(maintenanceLogs.toolId, toolId))
    .orderBy(desc(maintenanceLogs.date), desc(maintenanceLogs.createdAt))
    .all();
}

export function getMaintenanceLog(database: Database, id: string): MaintenanceLog | undefined {
  return getRecord(database, maintenanceLogs, id);
}

function getLastMaintained(database: Database, toolId: string): CalendarDate | null {
  return getTool(database, toolId)?.lastMaintained ?? null;
}

function setLastMaintainedToLatestLog(database: Database, toolId: string, now: Instant): void {
  const [latestLog] = listMaintenanceLogs(database, toolId);
  updateRecord(database, tools, toolId, { lastMaintained: latestLog?.date ?? null }, now);
}

/** Adds a log unless `date` has one, and sets `lastMaintained`. Returns null if nothing changed. */
export function markToolMaintained(
  database: Database,
  toolId: string,
  date: CalendarDate,
  { now, createId }: WriteContext,
): MaintenanceChange | null {
  const previousLastMaintained = getLastMaintained(database, toolId);
  const change = { toolId, previousLastMaintained, lastMaintained: date };
  const hasDateChanged = updateRecord(database, tools, toolId, { lastMaintained: date }, now);
  if (listMaintenanceLogs(database, toolId).some((log) => log.date === date)) {
    return hasDateChanged ? change : null;
  }
  const insertedLogId = createId();
  saveRecord(database, maintenanceLogs, insertedLogId, { toolId, date, note: '' }, now);
  return { ...change, insertedLogId };
}

/** `lastMaintained` moves backwards only if the log that set it is given an earlier date. */
export function saveMaintenanceLog(
  database: Database,
  id: string,
  fields: MaintenanceLogFields & { toolId: string },
  now: Instant,
): void {
  const { toolId, date } = fields;
  const previousDate = getMaintenanceLog(database, id)?.date;
  saveRecord(database, maintenanceLogs, id, fields, now);
  if (date === previousDate) return;

  const lastMaintained = getLastMaintained(database, toolId);
  if (previousDate === lastMaintained) {
    setLastMaintainedToLatestLog(database, toolId, now);
  } else if (lastMaintained === null || date > lastMaintained) {
    updateRecord(database, tools, toolId, { lastMaintained: date }, now);
  }
}

/** If `log` set `lastMaintained`, that falls back to the latest remaining log. */
export function deleteMaintenanceLog(
  database: Database,
  log: MaintenanceLog,
  now: Instant,
): MaintenanceChange {
  const previousLastMaintained = getLastMaintained(database, log.toolId);
  deleteRecord(database, maintenanceLogs, log.id);
  if (log.date === previousLastMaintained) setLastMaintainedToLatestLog(database, log.toolId, now);
  const lastMaintained = getLastMaintained(database, log.toolId);
  return { toolId: log.toolId, previousLastMaintained, lastMaintained, deletedLog: log };
}

/** Keeps whatever has been written since `change`, for example by an import. */
export function revertMaintenanceChange(
  database: Database,
  change: MaintenanceChange,
  now: Instant,
): void {
  const { toolId, previousLastMaintained, lastMaintained, insertedLogId, deletedLog } = change;
  if (!getTool(database, toolId)) return;
  if (insertedLogId) deleteRecord(database, maintenanceLogs, insertedLogId);
  if (deletedLog) database.insert(maintenanceLogs).values(deletedLog).onConflictDoNothing().run();
  if (getLastMaintained(database, toolId) === lastMaintained) {
    updateRecord(database, tools, toolId, { lastMaintained: previousLastMaintained }, now);
  }
}
