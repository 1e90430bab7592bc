CREATE TABLE `__new_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`place_id` text,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`source` text,
	`entrance` text,
	`level` text,
	`address` text,
	`address_pending` integer NOT NULL,
	`type` text NOT NULL,
	`type_chosen` integer DEFAULT false NOT NULL,
	`is_work` integer DEFAULT false NOT NULL,
	`cost_cents` integer,
	`cost_currency` text,
	`note` text,
	`note_from` integer,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`time_zone` text NOT NULL,
	`month` text NOT NULL,
	`day` text NOT NULL,
	`search` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`place_id`) REFERENCES `places`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_sessions`(`id`, `vehicle_id`, `place_id`, `lat`, `lng`, `accuracy_m`, `source`, `address`, `address_pending`, `type`, `cost_cents`, `cost_currency`, `note`, `note_from`, `status`, `started_at`, `ended_at`, `time_zone`, `month`, `day`, `search`) SELECT `id`, `vehicle_id`, `place_id`, `lat`, `lng`, `accuracy_m`, `source`, `address`, `address_pending`, `type`, `cost_cents`, `cost_currency`, `note`, `note_from`, `status`, `started_at`, `ended_at`, `time_zone`, `month`, `day`, `search` FROM `sessions` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `sessions`;--> statement-breakpoint
ALTER TABLE `__new_sessions` RENAME TO `sessions`;--> statement-breakpoint
CREATE UNIQUE INDEX `one_active_per_vehicle` ON `sessions` (`vehicle_id`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `sessions_by_time` ON `sessions` (`status`,`month`,`started_at`,`id`,`is_work`,`cost_currency`,`type`,`place_id`,`search`);--> statement-breakpoint
CREATE INDEX `sessions_by_place` ON `sessions` (`place_id`,`status`,`month`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_vehicle` ON `sessions` (`vehicle_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_for_totals` ON `sessions` (`status`,`month`,`vehicle_id`,`cost_currency`,`cost_cents`,`is_work`,`type`,`day`,`place_id`,`search`);--> statement-breakpoint
CREATE INDEX `sessions_awaiting_address` ON `sessions` (`address_pending`) WHERE address_pending = 1;--> statement-breakpoint
ALTER TABLE `places` ADD `is_placed_by_hand` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `places` ADD `is_work` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `places` ADD `hourly_cents` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `daily_max_cents` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `rate_currency` text;--> statement-breakpoint
ALTER TABLE `places` ADD `other_names` text;--> statement-breakpoint
ALTER TABLE `places` ADD `last_stay_ms` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `usual_price_stay_ms` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `paid_by_stay` text;--> statement-breakpoint
ALTER TABLE `places` ADD `is_kept` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `places` ADD `hour_quote` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `hours_quote` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `day_quote` integer;--> statement-breakpoint
ALTER TABLE `places` ADD `quote_currency` text;--> statement-breakpoint
CREATE INDEX `places_named` ON `places` (`lat`) WHERE name is not null;--> statement-breakpoint
ALTER TABLE `regions` ADD `gap_zooms` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `timers` ADD `duration_min` integer;--> statement-breakpoint
ALTER TABLE `timers` ADD `walk_min` integer;--> statement-breakpoint
UPDATE `sessions` SET `type_chosen` = true WHERE `type` <> 'other';--> statement-breakpoint
UPDATE `regions` SET `failure` = json_object('key', 'error.quoted', 'values', json_object('text', `failure`)) WHERE `failure` IS NOT NULL;
