import { findAverageEfficiency, findMedianKmPerAmount } from "@/db/efficiency";
import { previewInterval } from "@/db/fuelChain";
import { findOdometerConflict } from "@/db/odometerCheck";
import { suggestsUnloggedFillUp } from "@/lib/fuel/intervals";
import { joinDetails } from "@/lib/text/joinDetails";
import {
  computeImprovement,
  type Efficiency,
  getEfficiencyUnit,
  MIN_NOTABLE_CHANGE,
} from "@/lib/units/efficiency";

import { useDatabaseQuery } from "./useDatabaseQuery";
import type { FuelFormState } from "./useFuelForm";
import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";

/** Describes the efficiency that the fill-up in the form would have once saved. */
export function useFuelPreview({ values, vehicle, tank, stored, amount }: FuelFormState) {
  const { translate, formatter, codecs } = useLocalization();
  const settings = useSettings();
  const { date, isFull, missedPrevious } = values;
  const odometerKm = codecs.distance.parseText(values.odometerKm);
  const chain = { vehicleId: vehicle.id, tank: tank.tank };
  const candidate =
    odometerKm !== null && amount
      ? { ...chain, id: stored?.id, date, odometerKm, amount, isFull, missedPrevious }
      : null;

  const { data: history } = useDatabaseQuery(
    ["efficiencyHistory", vehicle.id, tank],
    (database) => ({
      average: findAverageEfficiency(database, vehicle.id, tank),
      median: findMedianKmPerAmount(database, chain),
    }),
  );
  const { data: preview } = useDatabaseQuery(["intervalPreview", candidate], (database) =>
    candidate && !findOdometerConflict(database, candidate)
      ? { interval: previewInterval(database, candidate) }
      : null,
  );
  const efficiency = preview?.interval && {
    ...preview.interval,
    amountUnit: tank.amountUnit,
    isEstimate: false,
  };

  function compareWithAverage(current: Efficiency): string | null {
    if (!history?.average) return null;
    const improvement = computeImprovement(
      current,
      history.average,
      getEfficiencyUnit(tank.amountUnit, settings),
    );
    if (Math.abs(improvement) < MIN_NOTABLE_CHANGE) return translate("fuel.preview.same");
    const percent = formatter.formatPercent(Math.abs(improvement));
    return translate(improvement > 0 ? "fuel.preview.better" : "fuel.preview.worse", { percent });
  }

  function describeResult(): string | undefined {
    if (efficiency)
      return joinDetails(formatter.formatEfficiency(efficiency), compareWithAverage(efficiency));
    return preview ? translate(isFull ? "fuel.preview.first" : "fuel.preview.partial") : undefined;
  }

  return {
    resultText: describeResult(),
    efficiencyText: efficiency && formatter.formatEfficiency(efficiency),
    isUnloggedFillUpLikely: Boolean(
      efficiency && history?.median && suggestsUnloggedFillUp(efficiency, history.median),
    ),
  };
}
