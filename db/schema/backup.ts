import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The settings of a committed restore, kept until they have reached the key-value store. */
export const pendingSettings = sqliteTable("pending_settings", {
  json: text("json").notNull(),
});
