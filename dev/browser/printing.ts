import type { FileStore } from "@/services/fileStore";
import type { Sharing } from "@/services/sharing";

/** A page cannot write a PDF, so a shared report opens the browser's print dialog on its HTML. */
export function withPrintDialog(sharing: Sharing, fileStore: FileStore): Sharing {
  const frame = Object.assign(document.createElement("iframe"), { title: "Report", hidden: true });
  frame.addEventListener("load", () => frame.contentWindow?.print());
  return {
    async shareFile(uri, mimeType) {
      if (mimeType !== "application/pdf") return sharing.shareFile(uri, mimeType);
      frame.srcdoc = new TextDecoder().decode(await fileStore.readBytes(uri));
      document.body.append(frame);
    },
  };
}
