ALTER TABLE `assignments` ADD `absence` text;--> statement-breakpoint
-- The stored plan lacks the new column, so the next pull must not answer 304.
UPDATE `accounts` SET `plan_etag` = NULL;
