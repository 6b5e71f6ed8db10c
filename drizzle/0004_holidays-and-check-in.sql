ALTER TABLE `settings` ADD `holidayList` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `usualDays` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `checkIn` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `checkInTime` text DEFAULT '17:00' NOT NULL;