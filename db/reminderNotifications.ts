import { lte, sql } from "drizzle-orm";

import { type Database, runTransaction } from "./database";
import { reminderNotifications } from "./schema/reminders";

/** The ids of the notifications whose time is not after `now`, in milliseconds since the epoch. */
export function listDeliveredNotificationIds(database: Database, now: number): Set<string> {
  return new Set(
    database
      .values<[string]>(
        sql`select id from ${reminderNotifications} where ${lte(reminderNotifications.deliverAt, now)}`,
      )
      .flat(),
  );
}

export function replaceNotificationRecords(
  database: Database,
  records: readonly (typeof reminderNotifications.$inferSelect)[],
): void {
  const timesById = JSON.stringify(
    Object.fromEntries(records.map(({ id, deliverAt }) => [id, deliverAt])),
  );
  runTransaction(database, () => {
    database.delete(reminderNotifications).run();
    database.run(
      sql`insert into ${reminderNotifications} (id, deliver_at) select key, value from json_each(${timesById})`,
    );
  });
}
