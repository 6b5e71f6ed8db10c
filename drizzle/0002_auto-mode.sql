CREATE TABLE `memos` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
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
