import { useContext } from "react";

import type { PhotoInput } from "@/lib/photos/photoInput";
import type { PhotoSource } from "@/services/photoPicker";

import { useServices } from "./useAppInstance";
import { useDialog } from "./useDialog";
import { DraftGuardContext } from "./useFormDraft";
import { useLocalization } from "./useLocalization";

interface PickOptions {
  title?: string;
  /** Offered besides the camera and the library. */
  attachedPhoto?: PhotoInput | null;
}

/** Returns a function that gives the file URI of a stored or picked photo. */
export function usePhotoUri(): (photo: PhotoInput) => string {
  const { fileStore } = useServices();
  return (photo) => (photo.kind === "stored" ? fileStore.getDocumentUri(photo.path) : photo.uri);
}

/** Returns a function that lets the user take or choose a photo. It resolves to null if they give up. */
export function usePickPhoto(): (options?: PickOptions) => Promise<PhotoInput | null> {
  const { photoPicker, openSystemSettings } = useServices();
  const { translate } = useLocalization();
  const { requestChoice } = useDialog();
  const runWithDraft = useContext(DraftGuardContext);

  async function pickFromSource(source: PhotoSource): Promise<PhotoInput | null> {
    const result = await runWithDraft(() => photoPicker.pickPhoto(source));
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

  return async ({ title = translate("photos.add"), attachedPhoto = null } = {}) => {
    const attachedAction = {
      value: "attached",
      label: translate("receipts.useAttached"),
      variant: "secondary",
    } as const;
    const source = await requestChoice<PhotoSource | "attached">({
      title,
      message: translate("photos.explanation"),
      actions: [
        { value: "camera", label: translate("photos.camera") },
        { value: "library", label: translate("photos.library"), variant: "secondary" },
        ...(attachedPhoto ? [attachedAction] : []),
      ],
    });
    if (source === "attached") return attachedPhoto;
    return source && pickFromSource(source);
  };
}
