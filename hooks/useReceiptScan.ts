import { useEffect, useRef, useState } from "react";

import type { PhotoInput } from "@/lib/photos/photoInput";
import type { ScanRegion } from "@/lib/receipts/scanRegion";

import { useAction } from "./useAction";
import { useServices } from "./useAppInstance";
import { type ReceiptOutcome, useApplyReceipt } from "./useApplyReceipt";
import type { FuelFormState } from "./useFuelForm";
import { useLocalization } from "./useLocalization";
import { usePhotoUri, usePickPhoto } from "./usePhotos";
import { useToday } from "./useToday";

const SCAN_TIMEOUT_MS = 30_000;

type ScanState =
  | { status: "cropping"; photo: PhotoInput }
  | { status: "reading"; progress: number }
  | { status: ReceiptOutcome | "idle" | "timedOut" | "failed" };

/** The steps of a scan in the fuel form: pick a photo, crop it, read it and fill in the fields. */
export function useReceiptScan(formState: FuelFormState) {
  const { form, updateValues } = formState;
  const { receiptReader, locale, logError } = useServices();
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const today = useToday();
  const pickPhoto = usePickPhoto();
  const getPhotoUri = usePhotoUri();
  const [scan, setScan] = useState<ScanState>({ status: "idle" });
  const activeControllerRef = useRef<AbortController | null>(null);

  // The user can switch the vehicle or the fuel while a receipt is being read.
  const applyReceipt = useApplyReceipt(formState);
  const applyReceiptRef = useRef(applyReceipt);
  useEffect(() => {
    applyReceiptRef.current = applyReceipt;
  });

  function discardActiveScan() {
    activeControllerRef.current?.abort();
    activeControllerRef.current = null;
  }
  useEffect(() => discardActiveScan, []);

  async function choosePhoto() {
    const photo = await pickPhoto({
      title: translate("receipts.scan"),
      attachedPhoto: form.getValues("receipt"),
    });
    if (photo) setScan({ status: "cropping", photo });
  }

  async function readPhoto(photo: PhotoInput, region: ScanRegion) {
    const controller = new AbortController();
    activeControllerRef.current = controller;
    const timeoutId = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
    updateValues({ receipt: photo });
    setScan({ status: "reading", progress: 0 });
    try {
      const receipt = await receiptReader.readReceipt(getPhotoUri(photo), {
        region,
        context: { locale, today },
        signal: controller.signal,
        onProgress: (progress) => setScan({ status: "reading", progress }),
      });
      if (activeControllerRef.current !== controller) return;
      const hasTimedOut = controller.signal.aborted;
      setScan({ status: "idle" });
      const outcome = await applyReceiptRef.current(receipt);
      setScan({ status: outcome === "unread" && hasTimedOut ? "timedOut" : outcome });
    } catch (error) {
      logError(error);
      setScan({ status: "failed" });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function resetScan() {
    discardActiveScan();
    setScan({ status: "idle" });
  }

  return { scan, startScan: () => runAction(choosePhoto), readPhoto, resetScan };
}
