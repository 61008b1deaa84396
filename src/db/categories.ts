import { count, eq } from 'drizzle-orm';

import type { Instant } from '@/core/dates';

import type { Database } from './database';
import { deleteRecord, saveRecord } from './records';
import { categories, works } from './schema';

export interface CategorySummary {
  id: string;
  name: string;
  workCount: number;
}

export function listCategories(database: Database): CategorySummary[] {
  return database
    .select({ id: categories.id, name: categories.name, workCount: count(works.categoryId) })
    .from(categories)
    .leftJoin(works, eq(works.categoryId, categories.id))
    .groupBy(categories.id)
    .all();
}

export function getCategory(database: Database, id: string): CategorySummary | undefined {
  return listCategories(database).find((category) => category.id === id);
}

export function saveCategory(database: Database, id: string, name: string, now: Instant): void {
  saveRecord(database, categories, id, { name }, now);
}

/** The foreign key leaves the category's works uncategorised. */
export function deleteCategory(database: Database, id: string): void {
  deleteRecord(database, categories, id);
}
