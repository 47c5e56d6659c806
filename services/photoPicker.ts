export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; uri: string } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  /** A picked photo is a downscaled JPEG in the cache directory, without location metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** The photo that was picked while Android had destroyed the app. It is returned only once. */
  takePendingPhotoUri(): Promise<string | null>;
}
