import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HARDWARE_CATEGORIES } from '@/core/records/hardware';
import { PHOTO_OWNER_TYPES } from '@/core/records/photo';
import { TIMBER_KINDS, TIMBER_UNITS } from '@/core/records/timber';
import { DISPOSITIONS, WORK_STATUSES } from '@/core/records/work';
import { WORK_NOTE_KINDS } from '@/core/records/workNote';

// Table and column names equal the keys of the backup format. Money and hours are decimal strings.

const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  /** Changes only when the user changes this record's own fields. Merge compares it. */
  updatedAt: text().notNull(),
};

export const categories = sqliteTable('categories', {
  ...recordColumns,
  name: text().notNull().unique(),
});

/** `ownerId` refers to one of three tables, so it has no foreign key and no cascade. */
export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    ownerType: text({ enum: PHOTO_OWNER_TYPES }).notNull(),
    ownerId: text().notNull(),
    order: integer().notNull(),
    fileUri: text().notNull().unique(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [index('photos_ownerId').on(table.ownerId)],
);

export const works = sqliteTable(
  'works',
  {
    ...recordColumns,
    /** Changes with the work and with its steps, photos, material uses and notes. */
    lastActivityAt: text().notNull(),
    title: text().notNull(),
    categoryId: text().references(() => categories.id, { onDelete: 'set null' }),
    coverPhotoId: text().references(() => photos.id, { onDelete: 'set null' }),
    status: text({ enum: WORK_STATUSES }).notNull(),
    lengthMm: real(),
    widthMm: real(),
    heightMm: real(),
    difficulty: integer(),
    hours: text().notNull(),
    startDate: text(),
    finishDate: text(),
    disposition: text({ enum: DISPOSITIONS }).notNull(),
    salePrice: text(),
    recipient: text(),
    notes: text().notNull(),
  },
  (table) => [
    index('works_categoryId').on(table.categoryId),
    index('works_coverPhotoId').on(table.coverPhotoId),
  ],
);

const workChildColumns = {
  ...recordColumns,
  workId: text()
    .notNull()
    .references(() => works.id, { onDelete: 'cascade' }),
};

export const steps = sqliteTable(
  'steps',
  {
    ...workChildColumns,
    order: integer().notNull(),
    title: text().notNull(),
    at: text(),
    description: text().notNull(),
  },
  (table) => [index('steps_workId').on(table.workId)],
);

export const workNotes = sqliteTable(
  'workNotes',
  {
    ...workChildColumns,
    kind: text({ enum: WORK_NOTE_KINDS }).notNull(),
    text: text().notNull(),
  },
  (table) => [index('workNotes_workId').on(table.workId)],
);

export const timbers = sqliteTable('timbers', {
  ...recordColumns,
  species: text().notNull(),
  kind: text({ enum: TIMBER_KINDS }).notNull(),
  thicknessMm: real(),
  widthMm: real(),
  lengthMm: real(),
  quantity: real().notNull(),
  unit: text({ enum: TIMBER_UNITS }).notNull(),
  unitPrice: text(),
  purchaseDate: text(),
  source: text().notNull(),
  moisturePct: real(),
  storage: text().notNull(),
  notes: text().notNull(),
});

export const hardware = sqliteTable('hardware', {
  ...recordColumns,
  name: text().notNull(),
  category: text({ enum: HARDWARE_CATEGORIES }).notNull(),
  quantity: real().notNull(),
  unit: text().notNull(),
  unitPrice: text(),
  lowStock: real(),
  notes: text().notNull(),
});

/** The foreign keys refuse to delete a used item until its uses are converted to free text. */
export const materialUses = sqliteTable(
  'materialUses',
  {
    ...workChildColumns,
    timberId: text().references(() => timbers.id),
    hardwareId: text().references(() => hardware.id),
    freeText: text(),
    amount: real().notNull(),
    unit: text().notNull(),
  },
  (table) => [
    index('materialUses_workId').on(table.workId),
    index('materialUses_timberId').on(table.timberId),
    index('materialUses_hardwareId').on(table.hardwareId),
  ],
);

export const tools = sqliteTable('tools', {
  ...recordColumns,
  name: text().notNull(),
  brandModel: text().notNull(),
  purchaseDate: text(),
  purchasePrice: text(),
  seller: text().notNull(),
  intervalDays: integer(),
  lastMaintained: text(),
  notificationId: text(),
  notes: text().notNull(),
});

export const maintenanceLogs = sqliteTable(
  'maintenanceLogs',
  {
    ...recordColumns,
    toolId: text()
      .notNull()
      .references(() => tools.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    note: text().notNull(),
  },
  (table) => [index('maintenanceLogs_toolId').on(table.toolId)],
);

export const workshopNotes = sqliteTable('workshopNotes', {
  ...recordColumns,
  title: text().notNull(),
  body: text().notNull(),
});

export type Category = typeof categories.$inferSelect;
export type Photo = typeof photos.$inferSelect;
export type Work = typeof works.$inferSelect;
export type Step = typeof steps.$inferSelect;
export type WorkNote = typeof workNotes.$inferSelect;
export type Timber = typeof timbers.$inferSelect;
export type Hardware = typeof hardware.$inferSelect;
export type MaterialUse = typeof materialUses.$inferSelect;
export type Tool = typeof tools.$inferSelect;
export type MaintenanceLog = typeof maintenanceLogs.$inferSelect;
export type WorkshopNote = typeof workshopNotes.$inferSelect;
