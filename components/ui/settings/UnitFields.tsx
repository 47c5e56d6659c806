import { useState } from "react";

import {
  Icon,
  IconTile,
  ListRow,
  OptionSheet,
  Section,
  SegmentedControl,
  Text,
} from "@/components/ui/primitives";
import { CURRENCIES } from "@/constants/currencies";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { selectVolumeUnit } from "@/lib/settings/unitSettings";
import { EFFICIENCY_FORMATS, type EfficiencyFormat } from "@/lib/units/efficiency";
import {
  DISTANCE_UNITS,
  type DistanceUnit,
  VOLUME_UNITS,
  type VolumeUnit,
} from "@/lib/units/units";

type Unit = DistanceUnit | VolumeUnit | EfficiencyFormat;

interface UnitSelectProps<Value extends Unit> {
  label: string;
  units: readonly Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

function UnitSelect<Value extends Unit>({ units, ...selectProps }: UnitSelectProps<Value>) {
  const { translate } = useLocalization();
  const getName = (unit: Unit) => translate(`units.name.${unit}`);
  return (
    <Section title={selectProps.label}>
      <SegmentedControl
        {...selectProps}
        options={units.map((unit) => ({ value: unit, label: getName(unit) }))}
      />
    </Section>
  );
}

function CurrencyField() {
  const { translate, formatter } = useLocalization();
  const { currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("settings.currency");
  return (
    <>
      <ListRow
        leading={
          <IconTile>
            <Text variant="value" allowFontScaling={false} numberOfLines={1}>
              {formatter.currencySymbol}
            </Text>
          </IconTile>
        }
        title={CURRENCIES.find(({ code }) => code === currency)?.name ?? currency}
        subtitle={label}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={CURRENCIES.map(({ code, name }) => ({
            value: code,
            label: name,
            detail: code,
          })).sort(
            (first, second) => Number(second.value === currency) - Number(first.value === currency),
          )}
          value={currency}
          onChange={(code) => updateSettings({ currency: code })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The unit and currency settings. Each change applies at once. */
export function UnitFields() {
  const { translate } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <UnitSelect
        label={translate("settings.distance")}
        units={DISTANCE_UNITS}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
      <UnitSelect
        label={translate("settings.volume")}
        units={VOLUME_UNITS}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => updateSettings(selectVolumeUnit(volumeUnit))}
      />
      <UnitSelect
        label={translate("settings.efficiency")}
        units={EFFICIENCY_FORMATS}
        value={settings.efficiencyFormat}
        onChange={(efficiencyFormat) => updateSettings({ efficiencyFormat })}
      />
      <CurrencyField />
    </>
  );
}
