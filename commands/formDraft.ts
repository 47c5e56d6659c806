import type { PhotoInput } from "@/lib/photos/photoInput";
import type { Services } from "@/services/services";

import { PHOTO_DIRECTORY } from "./photos";

const STORAGE_KEY = "formDraft";

interface FormDraft {
  routeName: string;
  params: object | undefined;
  values: object;
}

interface StoredFormDraft extends FormDraft {
  /** Another version's form may have other fields. */
  appVersion: string;
}

type DraftContext = Pick<
  Services,
  "keyValueStore" | "fileStore" | "photoPicker" | "appVersion" | "generateId" | "logError"
>;

/** Keeps `draft` in storage while `task` runs, in case Android kills the app in the meantime. */
export async function runWithFormDraft<Result>(
  { keyValueStore, appVersion }: DraftContext,
  draft: FormDraft,
  task: () => Promise<Result>,
): Promise<Result> {
  const storedDraft: StoredFormDraft = { ...draft, appVersion };
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(storedDraft));
  try {
    return await task();
  } finally {
    await keyValueStore.removeItem(STORAGE_KEY);
  }
}

/** Copies the photo out of the cache. No row names the copy, so the next start-up deletes it. */
async function recoverPhotoUri({ photoPicker, fileStore, generateId }: DraftContext) {
  const pendingUri = await photoPicker.takePendingPhotoUri();
  if (pendingUri === null) return null;
  const uri = fileStore.getDocumentUri(`${PHOTO_DIRECTORY}/${generateId()}.jpg`);
  await fileStore.copyFile(pendingUri, uri);
  return uri;
}

/** Removes and returns the draft of a killed process, with the photo that the camera took for it. */
export async function takeFormDraft(
  context: DraftContext,
): Promise<(FormDraft & { photo: PhotoInput | null }) | null> {
  const json = await context.keyValueStore.getItem(STORAGE_KEY);
  if (json === null) return null;
  await context.keyValueStore.removeItem(STORAGE_KEY);
  const { appVersion, ...draft }: StoredFormDraft = JSON.parse(json);
  if (appVersion !== context.appVersion) return null;

  const uri = await recoverPhotoUri(context).catch(context.logError);
  return { ...draft, photo: uri ? { kind: "picked", uri } : null };
}
