/** Records the files that were handed to the share sheet. */
export function createFakeSharing() {
  const sharedFiles: { uri: string; mimeType: string }[] = [];
  return {
    sharedFiles,
    async shareFile(uri: string, mimeType: string) {
      sharedFiles.push({ uri, mimeType });
    },
  };
}
