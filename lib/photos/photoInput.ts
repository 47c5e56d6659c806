/** A photo in a form: already stored with its record, or just picked and still in the cache. */
export type PhotoInput = { kind: "stored"; path: string } | { kind: "picked"; uri: string };

export function toPhotoInput(path: string | null | undefined): PhotoInput | null {
  return path ? { kind: "stored", path } : null;
}
