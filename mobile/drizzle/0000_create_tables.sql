CREATE TABLE `accounts` (
	`id` integer PRIMARY KEY NOT NULL,
	`profile` text NOT NULL,
	`plan_from` text,
	`plan_etag` text,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `assignments` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`date` text NOT NULL,
	`planned_start` text NOT NULL,
	`planned_end` text NOT NULL,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `assignments_date` ON `assignments` (`date`);--> statement-breakpoint
CREATE TABLE `correction_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`assignment_id` text,
	`time_entry_id` text,
	`site_id` text NOT NULL,
	`date` text NOT NULL,
	`reason` text NOT NULL,
	`started_at` integer NOT NULL,
	`stopped_at` integer NOT NULL,
	`note` text,
	`status` text NOT NULL,
	`decline_reason` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `correction_requests_date` ON `correction_requests` (`date`);--> statement-breakpoint
CREATE INDEX `correction_requests_assignment` ON `correction_requests` (`assignment_id`);--> statement-breakpoint
CREATE INDEX `correction_requests_time_entry` ON `correction_requests` (`time_entry_id`);--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`lat` real,
	`lng` real,
	`radius_m` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_ops` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	`owner_id` text NOT NULL,
	`payload` text NOT NULL,
	`created_at` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_ops_id_unique` ON `sync_ops` (`id`);--> statement-breakpoint
CREATE INDEX `sync_ops_owner` ON `sync_ops` (`owner_id`);--> statement-breakpoint
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`assignment_id` text,
	`site_id` text NOT NULL,
	`date` text NOT NULL,
	`started_at` integer NOT NULL,
	`stopped_at` integer,
	`note` text,
	`pauses` text NOT NULL,
	`gps_fixes` text NOT NULL,
	`corrections` text NOT NULL,
	`is_voided` integer NOT NULL,
	`is_rejected` integer NOT NULL,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `time_entries_date` ON `time_entries` (`date`);--> statement-breakpoint
CREATE INDEX `time_entries_assignment` ON `time_entries` (`assignment_id`);--> statement-breakpoint
CREATE INDEX `time_entries_stopped_at` ON `time_entries` (`stopped_at`);