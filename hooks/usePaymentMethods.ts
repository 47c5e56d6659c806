import { listPaymentMethods } from "@/db/paymentMethods";

import { useDatabaseQuery } from "./useDatabaseQuery";

/** The methods on offer, plus the one with `selectedId` even if it was removed. */
export function usePaymentMethods(selectedId: string | null = null) {
  return useDatabaseQuery(["paymentMethods", selectedId], (database) =>
    listPaymentMethods(database).filter((method) => !method.isRemoved || method.id === selectedId),
  );
}
