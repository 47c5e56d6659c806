import type { Translate } from "@/locales";

/** A refusal whose `message` is already translated and is shown to the user as it is. */
export class UserFacingError extends Error {}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** The cause of a failure, for the user. Wrapped errors are described by their innermost cause. */
export function describeError(error: unknown, translate: Translate): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof Error && error.cause !== undefined)
    return describeError(error.cause, translate);
  const message = error instanceof Error ? error.message : String(error);
  return STORAGE_FULL_PATTERN.test(message) ? translate("common.errors.storageFull") : message;
}
