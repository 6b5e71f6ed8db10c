CREATE TABLE `daysOff` (
	`from` text PRIMARY KEY NOT NULL,
	`weekdays` text NOT NULL,
	`everyOtherWeek` text
);
--> statement-breakpoint
ALTER TABLE `entries` ADD `kind` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `otherHalf` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `homeHours` real;--> statement-breakpoint
ALTER TABLE `entries` ADD `recordedOn` text;--> statement-breakpoint
ALTER TABLE `holidays` ADD `dayOff` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `repeatUsualDays` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `usualHomeHours` real;--> statement-breakpoint
ALTER TABLE `settings` ADD `homeDayLimit` integer;
--> statement-breakpoint
CREATE TRIGGER `daysOffDeleted` AFTER DELETE ON `daysOff` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('daysOff', old.`from`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
DROP TRIGGER `holidaysDeleted`;
--> statement-breakpoint
CREATE TRIGGER `holidaysDeleted` AFTER DELETE ON `holidays` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES (iif(old.`dayOff`, 'singleDaysOff', 'holidays'), old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
