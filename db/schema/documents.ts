import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DocumentType } from "@/lib/documents/documentTypes";

import { defineVehicleId } from "./columns";

export const documents = sqliteTable(
  "documents",
  {
    id: text("id").primaryKey(),
    /** Null for a personal document. */
    vehicleId: defineVehicleId(),
    type: text("type").$type<DocumentType>().notNull(),
    name: text("name"),
    number: text("number"),
    expiryDate: text("expiry_date"),
  },
  (table) => [index("documents_vehicle").on(table.vehicleId)],
);

export const documentPhotos = sqliteTable(
  "document_photos",
  {
    documentId: text("document_id")
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    position: integer("position").notNull(),
    path: text("path").notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.position] })],
);
