CREATE TABLE `changedSettings` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deletions` (
	`part` text NOT NULL,
	`key` text NOT NULL,
	`deletedAt` text NOT NULL,
	PRIMARY KEY(`part`, `key`)
);
