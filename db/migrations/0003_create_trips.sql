CREATE TABLE `named_locations` (
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`latitude`, `longitude`)
);
--> statement-breakpoint
CREATE TABLE `trip_fixes` (
	`trip_id` text NOT NULL,
	`time_ms` integer NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`trace` text NOT NULL,
	`segment_index` integer NOT NULL,
	`point_index` integer,
	PRIMARY KEY(`trip_id`, `time_ms`),
	FOREIGN KEY (`trip_id`) REFERENCES `trip_recordings`(`trip_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trip_fixes_point` ON `trip_fixes` (`trip_id`,`point_index`);--> statement-breakpoint
CREATE TABLE `trip_recordings` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`intervals` text NOT NULL,
	`was_interrupted` integer DEFAULT false NOT NULL,
	`target` text,
	`progress` text,
	`last_cue` text,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_routes` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`route` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trip_recordings`(`trip_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_segments` (
	`trip_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`path` text NOT NULL,
	`elapsed_seconds` text NOT NULL,
	PRIMARY KEY(`trip_id`, `start_ms`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`state` text NOT NULL,
	`purpose` text NOT NULL,
	`date` text NOT NULL,
	`duration_ms` integer,
	`distance_km` real NOT NULL,
	`estimated_fuel` text NOT NULL,
	`estimated_cost_milli` integer,
	`origin` text,
	`destination` text,
	`note` text,
	`preview_path` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trips_date` ON `trips` (`state`,`date`,`purpose`,`distance_km`,`duration_ms`,`estimated_cost_milli`);--> statement-breakpoint
CREATE INDEX `trips_vehicle_date` ON `trips` (`vehicle_id`,`state`,`date`,`purpose`,`distance_km`,`duration_ms`,`estimated_cost_milli`);