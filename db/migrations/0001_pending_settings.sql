CREATE TABLE `pending_settings` (
	`json` text NOT NULL
);
