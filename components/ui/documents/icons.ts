import type { IconName } from "@/constants/icons";
import type { DocumentType } from "@/lib/documents/documentTypes";

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  license: "card-account-details-outline",
  insurance: "shield-car",
  permit: "file-certificate-outline",
  other: "file-document-outline",
};
