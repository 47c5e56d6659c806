import { eq } from "drizzle-orm";

import { normalizeText } from "@/lib/text/search";

import type { Database } from "./database";
import { upsertRow } from "./rows";
import { type PaymentMethod, paymentMethods } from "./schema/fuel";

/** Every method in the order added, including removed ones, which old entries still name. */
export function listPaymentMethods(database: Database): PaymentMethod[] {
  return database.select().from(paymentMethods).orderBy(paymentMethods.position).all();
}

/** Returns the id of the method named `name`, restoring a removed one or inserting it as `newId`. */
export function ensurePaymentMethod(database: Database, name: string, newId: string): string {
  const methods = listPaymentMethods(database);
  const existing = methods.find((method) => normalizeText(method.name) === normalizeText(name));
  const method = existing ?? { id: newId, name, position: methods.length };
  upsertRow(database, paymentMethods, { ...method, isRemoved: false });
  return method.id;
}

export function markPaymentMethodRemoved(database: Database, id: string): void {
  database.update(paymentMethods).set({ isRemoved: true }).where(eq(paymentMethods.id, id)).run();
}
