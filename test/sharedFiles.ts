import type { TestContext } from "./context";

/** The text of a file that was handed to the share sheet; by default the latest. */
export async function readSharedText({ sharing, fileStore }: TestContext, index = -1) {
  return new TextDecoder().decode(await fileStore.readBytes(sharing.sharedFiles.at(index).uri));
}
