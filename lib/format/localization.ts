import { type Codecs, createCodecs } from "@/lib/input/codecs";
import type { DeviceLocale, UnitSettings } from "@/lib/settings/unitSettings";
import type { Translate } from "@/locales";

import { createDateFormatter } from "./dateFormatter";
import { createNumberFormatter, type NumberFormatter } from "./numberFormatter";
import { createUnitFormatter } from "./unitFormatter";

export type Formatter = NumberFormatter &
  ReturnType<typeof createDateFormatter> &
  ReturnType<typeof createUnitFormatter>;

/** Everything needed to show values to the user and to read what they type. */
export interface Localization {
  translate: Translate;
  formatter: Formatter;
  codecs: Codecs;
}

export function createLocalization(
  locale: DeviceLocale,
  settings: UnitSettings,
  translate: Translate,
): Localization {
  const numberFormatter = createNumberFormatter(locale.languageTag, settings.currency);
  return {
    translate,
    formatter: {
      ...numberFormatter,
      ...createDateFormatter(locale.languageTag),
      ...createUnitFormatter(numberFormatter, settings, translate),
    },
    codecs: createCodecs(locale, settings, numberFormatter.currencyDecimals),
  };
}
