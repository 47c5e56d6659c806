import type { PickedFile } from "@/services/filePicker";
import type { FileStore } from "@/services/fileStore";
import type { PhotoPicker } from "@/services/photoPicker";

/** Picks a new one-byte photo each time. */
export function createFakePhotoPicker(fileStore: FileStore): PhotoPicker {
  let photoCount = 0;
  return {
    async pickPhoto() {
      const uri = fileStore.getCacheUri(`picked-${++photoCount}.jpg`);
      await fileStore.writeFile(uri, Uint8Array.of(photoCount));
      return { status: "picked", uri };
    },
    takePendingPhotoUri: async () => null,
  };
}

/** Picks the file last given to `setNextFile`. Before that, the user cancels. */
export function createFakeFilePicker(fileStore: FileStore) {
  let nextFile: PickedFile | null = null;
  return {
    pickFile: async () => nextFile,
    async setNextFile(name: string, content: string | Uint8Array): Promise<PickedFile> {
      const uri = fileStore.getCacheUri(`picked/${name}`);
      await fileStore.writeFile(uri, content);
      nextFile = { uri, name, sizeBytes: (await fileStore.readBytes(uri)).length };
      return nextFile;
    },
  };
}
