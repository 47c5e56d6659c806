import { Notice, Screen, ScrollContent } from "@/components/ui/primitives";
import { UnitFields } from "@/components/ui/settings/UnitFields";
import { useLocalization } from "@/hooks/useLocalization";

export function UnitsScreen() {
  const { translate } = useLocalization();
  return (
    <Screen title={translate("settings.units")}>
      <ScrollContent>
        <UnitFields />
        <Notice icon="information-outline" message={translate("settings.currencyNote")} />
      </ScrollContent>
    </Screen>
  );
}
