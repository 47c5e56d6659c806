import { getDocument, listDocuments } from "@/db/documents";

import { useDatabaseQuery, useSnapshotQuery } from "./useDatabaseQuery";

export function useDocuments(vehicleId: string | null) {
  return useDatabaseQuery(["documents", vehicleId], (database) =>
    listDocuments(database, vehicleId),
  );
}

export function useDocument(documentId: string) {
  return useDatabaseQuery(["document", documentId], (database) =>
    getDocument(database, documentId),
  );
}

/** What the document form starts from. Null for a new document. */
export function useDocumentSnapshot(documentId: string | undefined) {
  return useSnapshotQuery(["documentSnapshot", documentId], (database) =>
    documentId === undefined ? null : getDocument(database, documentId),
  );
}
