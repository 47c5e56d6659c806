/** Files addressed by URI. Writes create missing parent directories and replace existing files. */
export interface FileStore {
  /** Store `path`, never the result: the document directory moves between iOS installs. */
  getDocumentUri(path: string): string;
  /** The system may delete cache files at any time. */
  getCacheUri(path: string): string;
  /** The `source` with which an image view shows the file at `uri`. */
  getImageSource(uri: string): { uri: string };
  getFreeBytes(): number;
  /** Null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** The range must lie within the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** The file must exist. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Text is written as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Paths of all files below `directoryUri`, relative to it. Empty when it does not exist. */
  listFiles(directoryUri: string): Promise<string[]>;
}
