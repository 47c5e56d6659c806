import type { UnitSettings } from "@/lib/settings/unitSettings";
import {
  convertEfficiency,
  type Efficiency,
  type EfficiencyUnit,
  getEfficiencyUnit,
} from "@/lib/units/efficiency";
import { fromMilli } from "@/lib/units/money";
import { type AmountUnit, getAmountFactor, KM_PER_UNIT } from "@/lib/units/units";
import type { Translate } from "@/locales";

import { NO_VALUE, type NumberFormatter } from "./numberFormatter";

/** Formats stored quantities in the user's units. */
export function createUnitFormatter(
  { formatNumber, formatRate, currencyDecimals }: NumberFormatter,
  settings: UnitSettings,
  translate: Translate,
) {
  const kmPerUnit = KM_PER_UNIT[settings.distanceUnit];
  const distanceUnitLabel = translate(`units.symbol.${settings.distanceUnit}`);

  const getAmountUnitLabel = (amountUnit: AmountUnit) =>
    translate(`units.symbol.${amountUnit === "L" ? settings.volumeUnit : amountUnit}`);

  const formatDistanceValue = (distanceKm: number, minDecimals = 0, maxDecimals = minDecimals) =>
    formatNumber(distanceKm / kmPerUnit, minDecimals, maxDecimals);

  function formatEfficiencyValue(
    efficiency: Efficiency,
    unit: EfficiencyUnit = getEfficiencyUnit(efficiency.amountUnit, settings),
  ) {
    return formatNumber(convertEfficiency(efficiency, unit), 1);
  }

  /** The unit of `efficiency`, marked when the figure is an estimate. */
  function formatEfficiencyUnit(
    efficiency: Pick<Efficiency, "amountUnit" | "isEstimate">,
    unit: EfficiencyUnit = getEfficiencyUnit(efficiency.amountUnit, settings),
  ) {
    const label = translate(`units.symbol.${unit}`);
    return efficiency.isEstimate ? translate("units.estimated", { unit: label }) : label;
  }

  return {
    distanceUnitLabel,
    getAmountUnitLabel,
    formatDistanceValue,
    formatEfficiencyValue,
    formatEfficiencyUnit,

    formatDistance: (distanceKm: number, minDecimals = 0, maxDecimals = minDecimals) =>
      `${formatDistanceValue(distanceKm, minDecimals, maxDecimals)} ${distanceUnitLabel}`,

    formatEfficiency: (efficiency: Efficiency, unit?: EfficiencyUnit) =>
      `${formatEfficiencyValue(efficiency, unit)} ${formatEfficiencyUnit(efficiency, unit)}`,

    formatAmount(amount: number, amountUnit: AmountUnit) {
      const value = amount / getAmountFactor(amountUnit, settings.volumeUnit);
      return `${formatNumber(value, 2)} ${getAmountUnitLabel(amountUnit)}`;
    },

    /** Prices below 10 have three decimals, as on a pump. */
    formatUnitPrice(unitPrice: number, amountUnit: AmountUnit) {
      const value = unitPrice * getAmountFactor(amountUnit, settings.volumeUnit);
      return value < 10
        ? formatRate(value, 3)
        : formatRate(value, currencyDecimals, Math.max(currencyDecimals, 1));
    },

    formatCostPerDistance(costMilli: number, distanceKm: number) {
      if (distanceKm <= 0) return NO_VALUE;
      const value = fromMilli(costMilli) / (distanceKm / kmPerUnit);
      return formatRate(value, value > 0 && value < 0.1 ? 3 : 2);
    },
  };
}
