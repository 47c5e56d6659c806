import type { FileStore } from "@/services/fileStore";

/** A FileStore over `files`, a map from URI to content. */
export function createMemoryFileStore(
  files = new Map<string, Uint8Array>(),
  onChange?: () => Promise<void>,
): FileStore {
  const fileStore: FileStore = {
    getDocumentUri: (path) => `memory://documents/${path}`,
    getCacheUri: (path) => `memory://cache/${path}`,
    getImageSource: (uri) => ({ uri }),

    getFreeBytes: () => Infinity,
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    readRange: async (uri, offset, length) =>
      (await fileStore.readBytes(uri)).subarray(offset, offset + length),

    async appendBytes(uri, bytes) {
      const existing = await fileStore.readBytes(uri);
      const joined = new Uint8Array(existing.length + bytes.length);
      joined.set(existing);
      joined.set(bytes, existing.length);
      await fileStore.writeFile(uri, joined);
    },

    async readBytes(uri) {
      const bytes = files.get(uri);
      if (!bytes) throw new Error(`No file at ${uri}`);
      return bytes;
    },

    async writeFile(uri, content) {
      files.set(uri, typeof content === "string" ? new TextEncoder().encode(content) : content);
      await onChange?.();
    },

    async copyFile(sourceUri, targetUri) {
      await fileStore.writeFile(targetUri, await fileStore.readBytes(sourceUri));
    },

    async deleteFile(uri) {
      files.delete(uri);
      await onChange?.();
    },

    async listFiles(directoryUri) {
      const prefix = `${directoryUri}/`;
      return [...files.keys()]
        .filter((uri) => uri.startsWith(prefix))
        .map((uri) => uri.slice(prefix.length));
    },
  };
  return fileStore;
}
