CREATE TABLE `price_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`fuel_type` text NOT NULL,
	`unit_price` real NOT NULL,
	`cng_unit` text NOT NULL,
	`reported_at` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `price_reports_station` ON `price_reports` (`station_id`,`fuel_type`,`reported_at`);--> statement-breakpoint
CREATE TABLE `stations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`kinds` text NOT NULL,
	`address` text,
	`origin` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stations_position` ON `stations` (`lat`,`lon`);--> statement-breakpoint
CREATE INDEX `fuel_entries_station` ON `fuel_entries` (`station_id`,`fuel_type`,`date`) WHERE station_id is not null;