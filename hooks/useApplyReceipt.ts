import type { ScannableField } from "@/lib/fuel/fieldSources";
import type { FuelFormValues } from "@/lib/fuel/fuelForm";
import {
  applyScannedTexts,
  getScannedTexts,
  isUnitMismatch,
  listConflicts,
  omitConflicts,
  type ScannedTexts,
} from "@/lib/receipts/applyReceipt";
import type { ReceiptFields } from "@/lib/receipts/receiptFields";

import { useServices } from "./useAppInstance";
import { useDialog } from "./useDialog";
import type { FuelFormState } from "./useFuelForm";
import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";

export type ReceiptOutcome = "applied" | "unread" | "unitMismatch";

/** Returns a function that fills the fuel form from a receipt, asking before it replaces typed values. */
export function useApplyReceipt({ form, tank, calculator, updateValues }: FuelFormState) {
  const { translate, formatter, codecs } = useLocalization();
  const { locale } = useServices();
  const { volumeUnit } = useSettings();
  const { requestConfirmation } = useDialog();

  const formatField = (values: FuelFormValues, field: ScannableField) =>
    field === "date"
      ? `${formatter.formatDate(values.date)} ${formatter.formatTime(values.date)}`
      : values[field];

  async function resolveConflicts(values: FuelFormValues, texts: ScannedTexts) {
    const conflicts = listConflicts(calculator, values, texts);
    if (conflicts.length === 0) return texts;

    const scannedValues = applyScannedTexts(calculator, values, texts);
    const differences = conflicts.map((field) =>
      translate("receipts.conflict.difference", {
        label: translate(field === "date" ? "common.date" : `fuel.form.${field}`),
        entered: formatField(values, field),
        scanned: formatField(scannedValues, field),
      }),
    );
    const shouldReplace = await requestConfirmation({
      title: translate("receipts.conflict.title"),
      message: differences.join("\n"),
      confirmLabel: translate("receipts.conflict.replace"),
      cancelLabel: translate("receipts.conflict.keep"),
    });
    return shouldReplace ? texts : omitConflicts(calculator, values, texts);
  }

  return async (receipt: ReceiptFields): Promise<ReceiptOutcome> => {
    const values = form.getValues();
    const texts = getScannedTexts(receipt, {
      codecs,
      amountUnit: tank.amountUnit,
      volumeUnit,
      regionCode: locale.regionCode,
      formDate: values.date,
    });
    updateValues(applyScannedTexts(calculator, values, await resolveConflicts(values, texts)));
    if (isUnitMismatch(receipt.amountUnit, tank.amountUnit)) return "unitMismatch";
    return Object.keys(texts).length > 0 ? "applied" : "unread";
  };
}
