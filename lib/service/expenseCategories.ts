export const EXPENSE_CATEGORIES = [
  "insurance",
  "tax",
  "toll",
  "parking",
  "wash",
  "fine",
  "other",
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
