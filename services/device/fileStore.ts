import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";

import type { FileStore } from "../fileStore";

function prepareTarget(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withFileHandle<Result>(
  uri: string,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = new File(uri).open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function listDirectory(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listDirectory(entry).map((path) => `${entry.name}/${path}`)
        : entry.name,
    );
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (path) => Paths.join(Paths.document, path),
  getCacheUri: (path) => Paths.join(Paths.cache, path),
  getImageSource: (uri) => ({ uri }),
  readBytes: (uri) => new File(uri).bytes(),

  getFreeBytes: () => Paths.availableDiskSpace,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readRange: async (uri, offset, length) =>
    withFileHandle(uri, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  appendBytes: async (uri, bytes) =>
    withFileHandle(uri, FileMode.Append, (handle) => handle.writeBytes(bytes)),

  async writeFile(uri, content) {
    const file = prepareTarget(uri);
    file.create({ overwrite: true });
    file.write(content);
  },

  async copyFile(sourceUri, targetUri) {
    await new File(sourceUri).copy(prepareTarget(targetUri), { overwrite: true });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? listDirectory(directory) : [];
  },
};
