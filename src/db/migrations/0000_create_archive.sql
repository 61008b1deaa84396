CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_name_unique` ON `categories` (`name`);--> statement-breakpoint
CREATE TABLE `hardware` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`unitPrice` text,
	`lowStock` real,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `maintenanceLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`toolId` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`toolId`) REFERENCES `tools`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `maintenanceLogs_toolId` ON `maintenanceLogs` (`toolId`);--> statement-breakpoint
CREATE TABLE `materialUses` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`workId` text NOT NULL,
	`timberId` text,
	`hardwareId` text,
	`freeText` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	FOREIGN KEY (`workId`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`timberId`) REFERENCES `timbers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`hardwareId`) REFERENCES `hardware`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `materialUses_workId` ON `materialUses` (`workId`);--> statement-breakpoint
CREATE INDEX `materialUses_timberId` ON `materialUses` (`timberId`);--> statement-breakpoint
CREATE INDEX `materialUses_hardwareId` ON `materialUses` (`hardwareId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerType` text NOT NULL,
	`ownerId` text NOT NULL,
	`order` integer NOT NULL,
	`fileUri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_fileUri_unique` ON `photos` (`fileUri`);--> statement-breakpoint
CREATE INDEX `photos_ownerId` ON `photos` (`ownerId`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`workId` text NOT NULL,
	`order` integer NOT NULL,
	`title` text NOT NULL,
	`at` text,
	`description` text NOT NULL,
	FOREIGN KEY (`workId`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `steps_workId` ON `steps` (`workId`);--> statement-breakpoint
CREATE TABLE `timbers` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`species` text NOT NULL,
	`kind` text NOT NULL,
	`thicknessMm` real,
	`widthMm` real,
	`lengthMm` real,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`unitPrice` text,
	`purchaseDate` text,
	`source` text NOT NULL,
	`moisturePct` real,
	`storage` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tools` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`brandModel` text NOT NULL,
	`purchaseDate` text,
	`purchasePrice` text,
	`seller` text NOT NULL,
	`intervalDays` integer,
	`lastMaintained` text,
	`notificationId` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`workId` text NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`workId`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `workNotes_workId` ON `workNotes` (`workId`);--> statement-breakpoint
CREATE TABLE `works` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`lastActivityAt` text NOT NULL,
	`title` text NOT NULL,
	`categoryId` text,
	`coverPhotoId` text,
	`status` text NOT NULL,
	`lengthMm` real,
	`widthMm` real,
	`heightMm` real,
	`difficulty` integer,
	`hours` text NOT NULL,
	`startDate` text,
	`finishDate` text,
	`disposition` text NOT NULL,
	`salePrice` text,
	`recipient` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`categoryId`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`coverPhotoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `works_categoryId` ON `works` (`categoryId`);--> statement-breakpoint
CREATE INDEX `works_coverPhotoId` ON `works` (`coverPhotoId`);--> statement-breakpoint
CREATE TABLE `workshopNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL
);
