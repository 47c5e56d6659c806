/** A photo in a form: already stored with its record, or just picked and still in the cache. */
export type PhotoInput = { kind: "stored"; path: string } | { kind: "picked"; uri: string };

export function toStoredPhoto(path: string): PhotoInput {
  return { kind: "stored", path };
}

export function toPhotoInput(path: string | null | undefined): PhotoInput | null {
  return path ? toStoredPhoto(path) : null;
}
