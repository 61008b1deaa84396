import type { Instant } from '@/core/dates';
import type { Archive } from '@/db/archive';
import {
  readOrderedRows,
  type OrderChange,
  type OrderedRow,
  type OrderedTableName,
} from '@/db/archiveMerge';
import type { Database } from '@/db/database';
import type { Photo, Step } from '@/db/schema';

interface RankedRow {
  id: string;
  rank: number;
  /** Orders rows of the same `rank`. */
  time: Instant;
}

function getParentId(row: Step | Photo): string {
  return 'workId' in row ? row.workId : row.ownerId;
}

function compareInstants(first: Instant, second: Instant): number {
  return Date.parse(first) - Date.parse(second);
}

/**
 * Ranks one phone's `rows` against the rows that both phones have. Their `order` values are not
 * comparable, because an earlier merge can have renumbered them on one phone only.
 */
function rankRows(rows: OrderedRow[], otherPhoneRows: OrderedRow[]): RankedRow[] {
  const otherPhoneIds = new Set(otherPhoneRows.map(({ id }) => id));
  const sortedRows = [...rows].sort(
    (first, second) =>
      first.order - second.order || compareInstants(first.createdAt, second.createdAt),
  );

  let sharedRowCount = 0;
  let latestTime = '';
  return sortedRows.map(({ id, createdAt }) => {
    if (otherPhoneIds.has(id)) {
      sharedRowCount += 1;
      latestTime = '';
      return { id, rank: sharedRowCount, time: createdAt };
    }
    // Between two shared rows `time` never decreases, so a phone's own rows keep their order.
    if (createdAt > latestTime) latestTime = createdAt;
    return { id, rank: sharedRowCount + 0.5, time: latestTime };
  });
}

/**
 * Numbers the merged rows of one parent from 0 if two of them would have the same `order`.
 * `changedIds` holds the rows that Merge takes from the file.
 */
function resolveOrderCollisions(
  storedRows: OrderedRow[],
  fileRows: OrderedRow[],
  changedIds: Set<string>,
): OrderChange[] {
  function mergeRows<Row extends { id: string }>(stored: Row[], fromFile: Row[]): Row[] {
    return [
      ...stored.filter(({ id }) => !changedIds.has(id)),
      ...fromFile.filter(({ id }) => changedIds.has(id)),
    ];
  }

  const orders = mergeRows(storedRows, fileRows).map(({ order }) => order);
  if (new Set(orders).size === orders.length) return [];

  return mergeRows(rankRows(storedRows, fileRows), rankRows(fileRows, storedRows))
    .sort((first, second) => first.rank - second.rank || compareInstants(first.time, second.time))
    .map(({ id }, order) => ({ id, order }));
}

/** Lists the `order` values to set once `changes` are stored. Call it before storing them. */
export function listOrderChanges(
  database: Database,
  tableName: OrderedTableName,
  backup: Archive,
  changes: Archive,
): OrderChange[] {
  const rowsByParentId = new Map<string, { storedRows: OrderedRow[]; fileRows: OrderedRow[] }>();
  for (const row of changes[tableName]) {
    rowsByParentId.set(getParentId(row), { storedRows: [], fileRows: [] });
  }
  for (const row of backup[tableName]) rowsByParentId.get(getParentId(row))?.fileRows.push(row);
  for (const row of readOrderedRows(database, tableName, [...rowsByParentId.keys()])) {
    rowsByParentId.get(row.parentId)?.storedRows.push(row);
  }

  const changedIds = new Set(changes[tableName].map(({ id }) => id));
  return [...rowsByParentId.values()].flatMap(({ storedRows, fileRows }) =>
    resolveOrderCollisions(storedRows, fileRows, changedIds),
  );
}
