ALTER TABLE `entries` ADD `officeName` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `arrivedAt` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `leftAt` text;--> statement-breakpoint
ALTER TABLE `focusSessions` ADD `endedWhileClosed` integer DEFAULT false NOT NULL;