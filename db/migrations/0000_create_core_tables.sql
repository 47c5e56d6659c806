CREATE TABLE `document_photos` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`path` text NOT NULL,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text,
	`type` text NOT NULL,
	`name` text,
	`number` text,
	`expiry_date` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_vehicle` ON `documents` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `fuel_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` real,
	`needs_review` integer DEFAULT false NOT NULL,
	`fuel_type` text NOT NULL,
	`tank` text NOT NULL,
	`amount` real NOT NULL,
	`unit_price` real NOT NULL,
	`total_milli` integer NOT NULL,
	`is_full` integer NOT NULL,
	`missed_previous` integer NOT NULL,
	`payment_method_id` text,
	`station_name` text,
	`station_id` text,
	`notes` text,
	`receipt_path` text,
	`ocr_confirmed` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`interval_km` real,
	`interval_amount` real,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`payment_method_id`) REFERENCES `payment_methods`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `fuel_entries_reading` ON `fuel_entries` (`vehicle_id`,`date`,`odometer_km`) WHERE odometer_km is not null and needs_review = 0;--> statement-breakpoint
CREATE INDEX `fuel_entries_chain` ON `fuel_entries` (`vehicle_id`,`tank`,`date`,`odometer_km`,`interval_km`,`interval_amount`);--> statement-breakpoint
CREATE INDEX `fuel_entries_vehicle_date` ON `fuel_entries` (`vehicle_id`,`date`,`odometer_km`,`total_milli`);--> statement-breakpoint
CREATE INDEX `fuel_entries_date` ON `fuel_entries` (`date`,`total_milli`);--> statement-breakpoint
CREATE INDEX `fuel_entries_odometer` ON `fuel_entries` (`vehicle_id`,`tank`,`odometer_km`);--> statement-breakpoint
CREATE INDEX `fuel_entries_station_name` ON `fuel_entries` (`station_name`,`fuel_type`,`date`);--> statement-breakpoint
CREATE INDEX `fuel_entries_receipt` ON `fuel_entries` (`receipt_path`) WHERE receipt_path is not null;--> statement-breakpoint
CREATE TABLE `payment_methods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`is_removed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `manual_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` real,
	`needs_review` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `manual_readings_vehicle_date` ON `manual_readings` (`vehicle_id`,`date`,`odometer_km`);--> statement-breakpoint
CREATE TABLE `reminder_notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`deliver_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`type` text NOT NULL,
	`every_km` real,
	`every_months` integer,
	`start_date` text NOT NULL,
	`start_odometer_km` real NOT NULL,
	`is_start_assumed` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_vehicle` ON `reminders` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` real,
	`needs_review` integer DEFAULT false NOT NULL,
	`category` text NOT NULL,
	`cost_milli` integer NOT NULL,
	`notes` text,
	`photo_path` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expenses_reading` ON `expenses` (`vehicle_id`,`date`,`odometer_km`) WHERE odometer_km is not null and needs_review = 0;--> statement-breakpoint
CREATE INDEX `expenses_vehicle_date` ON `expenses` (`vehicle_id`,`date`,`cost_milli`);--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`,`cost_milli`);--> statement-breakpoint
CREATE INDEX `expenses_photo` ON `expenses` (`photo_path`) WHERE photo_path is not null;--> statement-breakpoint
CREATE TABLE `parts` (
	`service_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`cost_milli` integer NOT NULL,
	PRIMARY KEY(`service_id`, `position`),
	FOREIGN KEY (`service_id`) REFERENCES `service_records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `service_items` (
	`service_id` text NOT NULL,
	`type` text NOT NULL,
	`position` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`service_id`, `type`),
	FOREIGN KEY (`service_id`) REFERENCES `service_records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `service_items_vehicle_type` ON `service_items` (`vehicle_id`,`type`,`date`);--> statement-breakpoint
CREATE TABLE `service_records` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` real,
	`needs_review` integer DEFAULT false NOT NULL,
	`labor_milli` integer NOT NULL,
	`workshop` text,
	`invoice_path` text,
	`notes` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `service_records_reading` ON `service_records` (`vehicle_id`,`date`,`odometer_km`) WHERE odometer_km is not null and needs_review = 0;--> statement-breakpoint
CREATE INDEX `service_records_vehicle_date` ON `service_records` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `service_records_date` ON `service_records` (`date`);--> statement-breakpoint
CREATE INDEX `service_records_invoice` ON `service_records` (`invoice_path`) WHERE invoice_path is not null;--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`make` text,
	`fuel_type` text NOT NULL,
	`tank_capacity` real,
	`second_fuel_type` text,
	`second_tank_capacity` real,
	`cng_unit` text NOT NULL,
	`start_odometer_km` real NOT NULL,
	`plate` text,
	`is_archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
