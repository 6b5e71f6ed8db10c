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
--> statement-breakpoint
CREATE TABLE `daysOff` (
	`from` text PRIMARY KEY NOT NULL,
	`weekdays` text NOT NULL,
	`everyOtherWeek` text
);
--> statement-breakpoint
ALTER TABLE `entries` ADD `officeName` text;
--> statement-breakpoint
ALTER TABLE `entries` ADD `arrivedAt` text;
--> statement-breakpoint
ALTER TABLE `entries` ADD `leftAt` text;
--> statement-breakpoint
ALTER TABLE `entries` ADD `kind` text;
--> statement-breakpoint
ALTER TABLE `entries` ADD `otherHalf` text;
--> statement-breakpoint
ALTER TABLE `entries` ADD `homeHours` real;
--> statement-breakpoint
ALTER TABLE `entries` ADD `recordedOn` text;
--> statement-breakpoint
ALTER TABLE `focusSessions` ADD `endedWhileClosed` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `holidays` ADD `dayOff` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `settings` ADD `repeatUsualDays` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `settings` ADD `usualHomeHours` real;
--> statement-breakpoint
ALTER TABLE `settings` ADD `homeDayLimit` integer;
--> statement-breakpoint
-- A target of version 1 is a plain monthly one that starts on its month's first day.
CREATE TABLE `__new_targets` (
	`from` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` real,
	`unit` text,
	`length` integer,
	`rolling` integer,
	`best` integer,
	`timeOffCounts` integer,
	`oneOff` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_targets`
SELECT `month` || '-01', `type`, `value`, 'month', 1, false, NULL, false, false FROM `targets` WHERE `type` <> 'none'
UNION SELECT `month` || '-01', `type`, NULL, NULL, NULL, NULL, NULL, NULL, false FROM `targets` WHERE `type` = 'none';
--> statement-breakpoint
DROP TABLE `targets`;
--> statement-breakpoint
ALTER TABLE `__new_targets` RENAME TO `targets`;
--> statement-breakpoint
-- Each table of the backup notes what is deleted from it, so that a merge doesn't bring it back.
CREATE TRIGGER `entriesDeleted` AFTER DELETE ON `entries` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('entries', old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `plansDeleted` AFTER DELETE ON `plans` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('plans', old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `targetsDeleted` AFTER DELETE ON `targets` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('targets', old.`from`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `holidaysDeleted` AFTER DELETE ON `holidays` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES (iif(old.`dayOff`, 'singleDaysOff', 'holidays'), old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `daysOffDeleted` AFTER DELETE ON `daysOff` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('daysOff', old.`from`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `pastWeekendsDeleted` AFTER DELETE ON `pastWeekends` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('pastWeekends', old.`month`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `overruledDaysDeleted` AFTER DELETE ON `overruledDays` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('overruledDays', old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `officesDeleted` AFTER DELETE ON `offices` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('officeLocation', '', strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `notesDeleted` AFTER DELETE ON `notes` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('notes', old.`id`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `remindersDeleted` AFTER DELETE ON `reminders` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('reminders', old.`id`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `coffeeDaysDeleted` AFTER DELETE ON `coffeeDays` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('coffeeDays', old.`date`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `focusSessionsDeleted` AFTER DELETE ON `focusSessions` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('focusSessions', old.`id`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `salaryRemindersDeleted` AFTER DELETE ON `salaryReminders` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('salaryReminder', '', strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
CREATE TRIGGER `secretsDeleted` AFTER DELETE ON `secrets` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('secrets', old.`id`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
--> statement-breakpoint
-- Version 1 kept no history, so a setting counts as changed if it is not the default. So do
-- Manual mode beside a saved office, and a check-in that is off but has a time of its own.
INSERT INTO `changedSettings`
SELECT 'mode' FROM `settings` WHERE `mode` <> 'manual' OR EXISTS (SELECT 1 FROM `offices`)
UNION SELECT 'weekendDays' FROM `settings` WHERE `weekendDays` NOT IN ('[0,6]', '[6,0]')
UNION SELECT 'reportName' FROM `settings` WHERE `reportName` IS NOT NULL
UNION SELECT 'coffeeLimit' FROM `settings` WHERE `coffeeLimit` IS NOT NULL
UNION SELECT 'holidayList' FROM `settings` WHERE `holidayList` IS NOT NULL
UNION SELECT 'usualDays' FROM `settings` WHERE `usualDays` <> '[]'
UNION SELECT 'catchUpDismissedAt' FROM `settings` WHERE `catchUpDismissedAt` IS NOT NULL
UNION SELECT 'checkIn' FROM `settings` WHERE `checkIn` OR `checkInTime` <> '17:00'
UNION SELECT 'checkInTime' FROM `settings` WHERE `checkInTime` <> '17:00'
UNION SELECT 'theme' FROM `settings` WHERE `theme` <> 'system';
