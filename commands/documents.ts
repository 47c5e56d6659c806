import { eq } from "drizzle-orm";

import { getDocument } from "@/db/documents";
import { insertRows, upsertRow } from "@/db/rows";
import { documentPhotos, documents } from "@/db/schema/documents";
import type { DocumentInput } from "@/lib/documents/documentForm";

import type { CommandContext } from "./context";
import { deletePhotos, writeWithPhotos } from "./photos";
import { syncReminders } from "./reminderSync";

/** Creates a document, or replaces the one with `input.id`, and returns its id. */
export async function saveDocument(
  context: CommandContext,
  { photos, ...input }: DocumentInput & { id?: string },
): Promise<string> {
  const { database, generateId } = context;
  const previousPaths = input.id === undefined ? [] : getDocument(database, input.id).photoPaths;
  const documentId = input.id ?? generateId();

  await writeWithPhotos(context, { photos, previousPaths }, (paths) => {
    upsertRow(database, documents, { ...input, id: documentId });
    database.delete(documentPhotos).where(eq(documentPhotos.documentId, documentId)).run();
    insertRows(
      database,
      documentPhotos,
      paths.map((path, position) => ({ documentId, position, path })),
    );
  });
  await syncReminders(context);
  return documentId;
}

export async function deleteDocument(context: CommandContext, id: string): Promise<void> {
  const { photoPaths } = getDocument(context.database, id);
  context.database.delete(documents).where(eq(documents.id, id)).run();
  await deletePhotos(context, photoPaths);
  await syncReminders(context);
}
