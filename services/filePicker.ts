export interface PickedFile {
  /** A copy in the cache directory, which the caller may delete. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
