import type { PhotoInput } from "@/lib/photos/photoInput";
import type { PhotoSource } from "@/services/photoPicker";

import { useServices } from "./useAppInstance";
import { useDialog } from "./useDialog";
import { useLocalization } from "./useLocalization";

/** Returns a function that gives the file URI of a stored or picked photo. */
export function usePhotoUri(): (photo: PhotoInput) => string {
  const { fileStore } = useServices();
  return (photo) => (photo.kind === "stored" ? fileStore.getDocumentUri(photo.path) : photo.uri);
}

/** Returns a function that lets the user take or choose a photo. It resolves to null if they give up. */
export function usePickPhoto(): () => Promise<PhotoInput | null> {
  const { photoPicker, openSystemSettings } = useServices();
  const { translate } = useLocalization();
  const { requestChoice } = useDialog();

  async function pickFromSource(source: PhotoSource): Promise<PhotoInput | null> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === "picked") return { kind: "picked", uri: result.uri };
    if (result.status === "cancelled") return null;

    const choice = await requestChoice({
      title: translate("photos.deniedTitle"),
      message: translate("photos.deniedMessage"),
      actions: [
        { value: "settings", label: translate("common.openSettings") },
        { value: "library", label: translate("photos.library"), variant: "secondary" },
      ],
    });
    if (choice === "settings") await openSystemSettings();
    return choice === "library" ? pickFromSource("library") : null;
  }

  return async () => {
    const source = await requestChoice({
      title: translate("photos.add"),
      message: translate("photos.explanation"),
      actions: [
        { value: "camera", label: translate("photos.camera") },
        { value: "library", label: translate("photos.library"), variant: "secondary" },
      ],
    });
    return source && pickFromSource(source);
  };
}
