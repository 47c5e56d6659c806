import { runTransaction } from "@/db/database";
import {
  ensurePaymentMethod,
  listPaymentMethods,
  markPaymentMethodRemoved,
} from "@/db/paymentMethods";

import type { CommandContext } from "./context";

const DEFAULT_METHODS = ["card", "cash", "fuelCard"] as const;

/** Returns the id of the method. An existing method with that name is reused. */
export function addPaymentMethod({ database, generateId }: CommandContext, name: string): string {
  return ensurePaymentMethod(database, name, generateId());
}

export function removePaymentMethod({ database }: CommandContext, id: string): void {
  markPaymentMethodRemoved(database, id);
}

/** Fills a new database's list. Does nothing once the list has had any method. */
export function addDefaultPaymentMethods(context: CommandContext): void {
  if (listPaymentMethods(context.database).length > 0) return;
  runTransaction(context.database, () => {
    for (const method of DEFAULT_METHODS) {
      addPaymentMethod(context, context.translate(`settings.paymentMethods.defaults.${method}`));
    }
  });
}
