CREATE TABLE `coffeeDays` (
	`date` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`date` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`note` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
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
CREATE TABLE `holidays` (
	`date` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`fromList` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memos` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `offices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radiusM` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `overruledDays` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pastWeekends` (
	`month` text PRIMARY KEY NOT NULL,
	`weekendDays` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`date` text PRIMARY KEY NOT NULL,
	`plannedStatus` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`weekendDays` text NOT NULL,
	`reportName` text,
	`coffeeLimit` integer,
	`holidayList` text,
	`usualDays` text NOT NULL,
	`catchUpDismissedAt` text,
	`checkIn` integer NOT NULL,
	`checkInTime` text NOT NULL,
	`theme` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `targets` (
	`month` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` real
);
