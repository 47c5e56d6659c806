import { saveFuelEntry } from "@/commands/fuelEntries";
import { findLastPaidUnitPrice } from "@/db/fuelSuggestions";
import type { FuelEntryInput } from "@/lib/fuel/fuelForm";
import { convertMinorUnitPrice, suggestsMinorUnitPrice } from "@/lib/fuel/plausibility";

import { useAppInstance } from "./useAppInstance";
import { useCommand } from "./useCommand";
import { useDialog } from "./useDialog";
import type { FuelFormState } from "./useFuelForm";
import { useLocalization } from "./useLocalization";
import { useOdometerReview } from "./useOdometer";

/** Returns a function that confirms implausible values and saves. It resolves to true if it saved. */
export function useFuelSubmit({ form, tank, stored }: FuelFormState) {
  const { database } = useAppInstance();
  const { translate, formatter } = useLocalization();
  const { requestChoice } = useDialog();
  const reviewOdometer = useOdometerReview();
  const saveEntry = useCommand(saveFuelEntry);

  async function reviewUnitPrice(input: FuelEntryInput): Promise<FuelEntryInput | null> {
    const lastUnitPrice = findLastPaidUnitPrice(database, {
      vehicleId: input.vehicleId,
      tank: tank.tank,
    });
    const isUnchanged = input.unitPrice === stored?.unitPrice;
    if (
      isUnchanged ||
      lastUnitPrice === null ||
      !suggestsMinorUnitPrice(input.unitPrice, lastUnitPrice)
    )
      return input;

    const [, , calculatedField] = form.getValues("costFieldOrder");
    const corrected = {
      ...input,
      ...convertMinorUnitPrice(input, calculatedField, formatter.currencyDecimals),
    };
    const formatPrice = (unitPrice: number) =>
      formatter.formatUnitPrice(unitPrice, tank.amountUnit);
    const price = formatPrice(input.unitPrice);
    const choice = await requestChoice({
      title: translate("fuel.priceCheck.title", {
        price,
        unit: formatter.getAmountUnitLabel(tank.amountUnit),
      }),
      message: translate("fuel.priceCheck.message", { lastPrice: formatPrice(lastUnitPrice) }),
      actions: [
        {
          value: "correct",
          label: translate("fuel.priceCheck.correct", { price: formatPrice(corrected.unitPrice) }),
        },
        {
          value: "keep",
          label: translate("fuel.priceCheck.keep", { price }),
          variant: "secondary",
        },
      ],
    });
    return choice && { correct: corrected, keep: input }[choice];
  }

  return async (input: FuelEntryInput): Promise<boolean> => {
    const isOdometerAccepted = await reviewOdometer(
      { ...input, id: stored?.id, tank: tank.tank },
      { stored, form },
    );
    const reviewedInput = isOdometerAccepted ? await reviewUnitPrice(input) : null;
    if (reviewedInput) await saveEntry({ ...reviewedInput, id: stored?.id });
    return reviewedInput !== null;
  };
}
