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
CREATE TRIGGER `targetsDeleted` AFTER DELETE ON `targets` BEGIN
	INSERT OR REPLACE INTO `deletions` VALUES ('targets', old.`from`, strftime('%Y-%m-%dT%H:%M:%fZ', unixepoch('subsec'), 'unixepoch'));
END;
