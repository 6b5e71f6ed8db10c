CREATE TABLE `coffeeDays` (
	`date` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focusSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`startedAt` text NOT NULL,
	`plannedMin` integer NOT NULL,
	`actualSec` integer NOT NULL,
	`state` text NOT NULL,
	`pausedAt` text,
	`pausedMs` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `focusByStart` ON `focusSessions` (`startedAt`);--> statement-breakpoint
CREATE INDEX `focusByState` ON `focusSessions` (`state`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`linkedDate` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`preview` text NOT NULL,
	`searchText` text NOT NULL,
	`bodyHtml` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notesByUpdate` ON `notes` (`updatedAt`);--> statement-breakpoint
CREATE INDEX `notesByDate` ON `notes` (`linkedDate`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`at` text NOT NULL,
	`repeat` text NOT NULL,
	`enabled` integer NOT NULL,
	`notificationId` text
);
--> statement-breakpoint
CREATE INDEX `remindersByTime` ON `reminders` (`repeat`,`at`);--> statement-breakpoint
CREATE TABLE `salaryReminders` (
	`payday` integer NOT NULL,
	`time` text NOT NULL,
	`shiftWeekend` integer NOT NULL,
	`enabled` integer NOT NULL,
	`notificationId` text
);
--> statement-breakpoint
CREATE TABLE `secrets` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`secureKey` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `settings` ADD `coffeeLimit` integer;