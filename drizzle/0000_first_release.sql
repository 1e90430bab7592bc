CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`taken_at` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_session` ON `photos` (`session_id`);--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`name` text,
	`note` text,
	`pinned` integer NOT NULL,
	`merged_into_id` text,
	`created_at` integer NOT NULL,
	`address` text,
	`visit_count` integer NOT NULL,
	`last_visit_at` integer,
	`last_visit_zone` text,
	`usual_type` text,
	`usual_stay_ms` integer,
	`last_cents` integer,
	`usual_cents` integer,
	`currency` text,
	`habit` real NOT NULL,
	`search` text NOT NULL,
	`address_search` text NOT NULL,
	FOREIGN KEY (`merged_into_id`) REFERENCES `places`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `places_by_position` ON `places` (`lat`,`lng`);--> statement-breakpoint
CREATE INDEX `places_by_habit` ON `places` (`pinned`,`habit`);--> statement-breakpoint
CREATE INDEX `places_merged` ON `places` (`merged_into_id`) WHERE merged_into_id is not null;--> statement-breakpoint
CREATE TABLE `regions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bounds` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`tile_px` integer NOT NULL,
	`credit` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`place_id` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	`source` text NOT NULL,
	`address` text,
	`address_pending` integer NOT NULL,
	`type` text NOT NULL,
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
CREATE UNIQUE INDEX `one_active_per_vehicle` ON `sessions` (`vehicle_id`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `sessions_by_time` ON `sessions` (`status`,`month`,`started_at`,`id`,`place_id`,`search`);--> statement-breakpoint
CREATE INDEX `sessions_by_place` ON `sessions` (`place_id`,`status`,`month`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_vehicle` ON `sessions` (`vehicle_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_for_totals` ON `sessions` (`status`,`month`,`vehicle_id`,`cost_currency`,`cost_cents`,`type`,`day`,`place_id`,`search`);--> statement-breakpoint
CREATE INDEX `sessions_awaiting_address` ON `sessions` (`address_pending`) WHERE address_pending = 1;--> statement-breakpoint
CREATE TABLE `set_aside` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `timers` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	`lead_min` integer NOT NULL,
	`notification_ids` text NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `timers_session_id_unique` ON `timers` (`session_id`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`plate` text,
	`color` text NOT NULL,
	`created_at` integer NOT NULL,
	`archived_at` integer
);
