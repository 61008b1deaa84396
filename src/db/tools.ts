import { count, desc, eq, ne, sql } from 'drizzle-orm';

import type { Instant } from '@/core/dates';
import type { ToolFields } from '@/core/records/tool';

import type { Database } from './database';
import { deleteRecord, getRecord, saveRecord } from './records';
import { tools, type Tool } from './schema';

export type ToolSummary = Omit<Tool, 'updatedAt' | 'purchasePrice' | 'seller' | 'notes'>;

export function listToolSummaries(database: Database): ToolSummary[] {
  return database.all<ToolSummary>(sql`
    SELECT ${tools.id}, ${tools.createdAt}, ${tools.name}, ${tools.brandModel},
      ${tools.purchaseDate}, ${tools.intervalDays}, ${tools.lastMaintained}, ${tools.notificationId}
    FROM ${tools}
  `);
}

/** Lists the distinct sellers, most used first. */
export function listToolSellers(database: Database): string[] {
  return database
    .select({ seller: tools.seller })
    .from(tools)
    .where(ne(tools.seller, ''))
    .groupBy(tools.seller)
    .orderBy(desc(count()), tools.seller)
    .all()
    .map(({ seller }) => seller);
}

export function getTool(database: Database, id: string): Tool | undefined {
  return getRecord(database, tools, id);
}

export function saveTool(database: Database, id: string, fields: ToolFields, now: Instant): void {
  saveRecord(database, tools, id, fields, now);
}

/** A foreign key deletes the maintenance logs. */
export function deleteTool(database: Database, id: string): void {
  deleteRecord(database, tools, id);
}

/** Leaves `updatedAt` unchanged, because the user did not edit the tool. */
export function setNotificationId(
  database: Database,
  toolId: string,
  notificationId: string | null,
): void {
  database.update(tools).set({ notificationId }).where(eq(tools.id, toolId)).run();
}
