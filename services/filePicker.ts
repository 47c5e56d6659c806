export interface PickedFile {
  /** Readable through the FileStore. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
