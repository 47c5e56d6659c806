import type { CommandContext } from "./context";
import { deleteOrphanedPhotos } from "./photos";
import { applyPendingSettings } from "./settings";

/** Completes what a process that died during a restore or a photo write left undone. */
export async function finishInterruptedWrites(
  context: Pick<
    CommandContext,
    "database" | "fileStore" | "keyValueStore" | "generateId" | "logError"
  >,
): Promise<void> {
  await applyPendingSettings(context);
  await deleteOrphanedPhotos(context).catch(context.logError);
}
