import { useNavigation } from "@react-navigation/native";

import type { VehicleTabProps } from "@/app/vehicles/vehicleTab";
import { FuelEntryRow } from "@/components/ui/fuel/FuelEntryRow";
import { Button, EmptyState, MonthList, ScreenFooter } from "@/components/ui/primitives";
import { useFuelEntries } from "@/hooks/useFuelEntries";
import { useLocalization } from "@/hooks/useLocalization";

export function FuelTab({ summary, header }: VehicleTabProps) {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { id: vehicleId, fuelType } = summary.vehicle;
  const wording = { context: fuelType };
  return (
    <>
      <MonthList
        query={useFuelEntries(vehicleId)}
        header={header}
        formatMonthTotal={(entry) => formatter.formatMoney(entry.monthTotalMilli)}
        renderItem={(entry) => (
          <FuelEntryRow
            entry={entry}
            summary={summary}
            onPress={() => navigation.navigate("FuelForm", { entryId: entry.id })}
          />
        )}
        empty={
          <EmptyState
            icon={fuelType === "electric" ? "ev-station" : "gas-station"}
            title={translate("fuel.list.emptyTitle", wording)}
            message={translate("fuel.list.emptyMessage", wording)}
          />
        }
      />
      <ScreenFooter>
        <Button
          label={translate("fuel.add", wording)}
          onPress={() => navigation.navigate("FuelForm", { vehicleId })}
        />
      </ScreenFooter>
    </>
  );
}
