CREATE TABLE `entries` (
	`date` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`note` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `holidays` (
	`date` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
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
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`weekendDays` text NOT NULL,
	`theme` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `targets` (
	`month` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` real
);
