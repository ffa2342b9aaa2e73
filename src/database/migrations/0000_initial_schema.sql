CREATE TABLE `form_drafts` (
	`record_id` text NOT NULL,
	`form_name` text NOT NULL,
	`edited_sequence_number` integer NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`record_id`, `form_name`, `edited_sequence_number`)
);
--> statement-breakpoint
CREATE TABLE `queued_processes` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`state` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`payload` text NOT NULL,
	`payload_version` integer NOT NULL,
	`idempotency_key` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`inconclusive_count` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`error_class` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `stock_devices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind_rank` integer NOT NULL,
	`serial_key` text NOT NULL,
	`model_key` text NOT NULL,
	`pon_serial_key` text,
	`mac_address_key` text,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_devices_serial_index` ON `stock_devices` (`serial_key`);--> statement-breakpoint
CREATE INDEX `stock_devices_pon_serial_index` ON `stock_devices` (`pon_serial_key`);--> statement-breakpoint
CREATE INDEX `stock_devices_mac_address_index` ON `stock_devices` (`mac_address_key`);--> statement-breakpoint
CREATE INDEX `stock_devices_serial_search_index` ON `stock_devices` (`kind_rank`,length("serial_key"),`serial_key`);--> statement-breakpoint
CREATE INDEX `stock_devices_model_search_index` ON `stock_devices` (`kind_rank`,length("model_key"),`serial_key`,`model_key`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_changes` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`payload` text NOT NULL,
	`payload_version` integer NOT NULL,
	`idempotency_key` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`inconclusive_count` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`error_class` text,
	`created_at` text NOT NULL
);
