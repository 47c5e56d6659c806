export interface Sharing {
  /** Opens the system share sheet. Recipients see the last segment of `uri` as the file name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
