import type { Translate } from "@/locales";

export const DOCUMENT_TYPES = ["license", "insurance", "permit", "other"] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export function getDocumentTitle(
  { name, type }: { name: string | null; type: DocumentType },
  translate: Translate,
): string {
  return name ?? translate(`documents.types.${type}`);
}
