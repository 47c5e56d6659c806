DROP INDEX `fuel_entries_date`;--> statement-breakpoint
CREATE INDEX `fuel_entries_date` ON `fuel_entries` (`date`,`total_milli`,`tank`,`amount`,`interval_km`,`interval_amount`);