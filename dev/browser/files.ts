import type { FilePicker, PickedFile } from "@/services/filePicker";
import type { FileStore } from "@/services/fileStore";
import type { PhotoPicker } from "@/services/photoPicker";
import type { Sharing } from "@/services/sharing";
import { createMemoryFileStore } from "@/test/fakes/memoryFileStore";
import { randomUUID } from "expo-crypto";
import { get, set, type UseStore } from "idb-keyval";

import type { Scenario } from "./scenario";

const STORAGE_KEY = "files";

function createObjectUrl(bytes: Uint8Array, mimeType?: string): string {
  return URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
}

/** An in-memory file store whose document directory is saved to `storage`. */
export async function createBrowserFileStore(storage: UseStore): Promise<FileStore> {
  const files = new Map(await get<[string, Uint8Array][]>(STORAGE_KEY, storage));
  const objectUrls = new Map<string, string>();
  const fileStore: FileStore = createMemoryFileStore(files, () => {
    const documents = [...files].filter(([uri]) => uri.startsWith(fileStore.getDocumentUri("")));
    return set(STORAGE_KEY, documents, storage);
  });

  return {
    ...fileStore,
    getImageSource(uri) {
      const objectUrl = objectUrls.get(uri) ?? createObjectUrl(files.get(uri) ?? new Uint8Array());
      objectUrls.set(uri, objectUrl);
      return { uri: objectUrl };
    },
  };
}

async function pickIntoCache(fileStore: FileStore, accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  const file = await new Promise<File | undefined>((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
  if (!file) return null;
  const uri = fileStore.getCacheUri(`picked/${randomUUID()}/${file.name}`);
  await fileStore.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, name: file.name, sizeBytes: file.size };
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  return { pickFile: () => pickIntoCache(fileStore, "") };
}

/** The file chooser stands in for the camera and the photo library. */
export function createBrowserPhotoPicker(fileStore: FileStore, scenario: Scenario): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === "camera" && scenario === "denied") return { status: "denied" };
      const file = await pickIntoCache(fileStore, "image/*");
      return file ? { status: "picked", uri: file.uri } : { status: "cancelled" };
    },
    takePendingPhotoUri: async () => null,
  };
}

/** A download stands in for the share sheet. */
export function createBrowserSharing(fileStore: FileStore): Sharing {
  return {
    async shareFile(uri, mimeType) {
      const href = createObjectUrl(await fileStore.readBytes(uri), mimeType);
      Object.assign(document.createElement("a"), { href, download: uri.split("/").at(-1) }).click();
    },
  };
}
