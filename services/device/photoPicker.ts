import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker } from "../photoPicker";
import { deviceFileStore } from "./fileStore";

const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

/** Re-encoding drops all EXIF metadata, including the location. */
async function downscalePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  await deviceFileStore.deleteFile(uri);
  return result.uri;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system photo library picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ["images"] });
    const asset = assets?.[0];
    return asset ? { status: "picked", uri: await downscalePhoto(asset) } : { status: "cancelled" };
  },

  async takePendingPhotoUri() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result)
      throw new Error(`Pending photo failed with ${result.code}: ${result.message}`);
    const asset = result?.assets?.[0];
    return asset ? downscalePhoto(asset) : null;
  },
};
