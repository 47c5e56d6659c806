import { Column, ListRow, Notice, ProgressBar, TextButton } from "@/components/ui/primitives";
import type { FuelFormState } from "@/hooks/useFuelForm";
import { useLocalization } from "@/hooks/useLocalization";
import { useReceiptScan } from "@/hooks/useReceiptScan";

import { CropModal } from "./CropModal";

/** The fuel form's scan row: the button, then the progress, then the request to confirm. */
export function ReceiptScanner({ state }: { state: FuelFormState }) {
  const { translate } = useLocalization();
  const { scan, startScan, readPhoto, resetScan } = useReceiptScan(state);
  const count = state.scannedFields.length;

  function renderRow() {
    if (scan.status === "reading") {
      return (
        <ListRow
          icon="line-scan"
          tone="brand"
          title={translate("receipts.reading")}
          subtitle={translate("receipts.readingHint")}
          trailing={
            <TextButton
              label={translate("common.cancel")}
              aria-label={translate("receipts.cancel")}
              onPress={resetScan}
            />
          }
        >
          <ProgressBar label={translate("receipts.reading")} progress={scan.progress} />
        </ListRow>
      );
    }
    if (count > 0) {
      return (
        <ListRow
          icon="line-scan"
          tone="warning"
          title={translate("receipts.scannedCount", { count })}
          subtitle={translate("receipts.checkHint", { count })}
          trailing={
            <TextButton
              label={translate("receipts.confirm")}
              onPress={state.confirmScannedFields}
            />
          }
        />
      );
    }
    return (
      <ListRow
        icon="line-scan"
        tone="brand"
        title={translate("receipts.scan")}
        subtitle={translate("receipts.scanHint")}
        onPress={startScan}
      />
    );
  }

  function renderNotice() {
    switch (scan.status) {
      case "unread":
      case "timedOut":
      case "failed":
      case "unitMismatch":
        return (
          <Notice
            tone="warning"
            icon="alert-outline"
            title={translate(`receipts.notices.${scan.status}.title`)}
            message={translate(`receipts.notices.${scan.status}.message`)}
            onDismiss={resetScan}
          />
        );
      default:
        return null;
    }
  }

  return (
    <>
      <Column gap="sm" aria-live="polite">
        {renderNotice()}
        {renderRow()}
      </Column>
      {scan.status === "cropping" && (
        <CropModal
          photo={scan.photo}
          onConfirm={(region) => readPhoto(scan.photo, region)}
          onClose={resetScan}
        />
      )}
    </>
  );
}
