import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { DocumentsTab } from "@/app/documents/DocumentsTab";
import { FuelTab } from "@/app/fuel/FuelTab";
import { ServiceTab } from "@/app/service/ServiceTab";
import { TripsTab } from "@/app/trips/TripsTab";
import {
  Chip,
  ChipRow,
  IconButton,
  QueryScreen,
  Screen,
  SegmentedControl,
} from "@/components/ui/primitives";
import { UpcomingReminders } from "@/components/ui/reminders/UpcomingReminders";
import { VehicleHero } from "@/components/ui/vehicles/VehicleHero";
import type { VehicleSummary } from "@/db/vehicleSummary";
import { useLocalization } from "@/hooks/useLocalization";
import { ScrollOffsetContext } from "@/hooks/useSharedScrollOffset";
import { useVehicleSummary } from "@/hooks/useVehicles";

const TAB_NAMES = ["fuel", "service", "trips", "documents"] as const;
const TABS = { fuel: FuelTab, service: ServiceTab, trips: TripsTab, documents: DocumentsTab };

export function VehicleDetailScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  return (
    <QueryScreen title="" query={useVehicleSummary(route.params.vehicleId)}>
      {(summary) => <VehicleDetail summary={summary} />}
    </QueryScreen>
  );
}

function VehicleDetail({ summary }: { summary: VehicleSummary }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>("fuel");
  const scrollOffsetRef = useRef(0);
  const { vehicle } = summary;
  const params = { vehicleId: vehicle.id };
  const Tab = TABS[tabName];

  const header = (
    <>
      <VehicleHero summary={summary} />
      <ChipRow scrolls>
        <Chip
          icon="counter"
          label={translate("odometer.form.title")}
          onPress={() => navigation.navigate("OdometerForm", params)}
        />
        {!vehicle.isArchived && (
          <Chip
            icon="bell-outline"
            label={translate("reminders.title")}
            onPress={() => navigation.navigate("Reminders", params)}
          />
        )}
      </ChipRow>
      {!vehicle.isArchived && <UpcomingReminders vehicle={vehicle} />}
      <SegmentedControl
        label={translate("vehicles.detail.sections")}
        options={TAB_NAMES.map((value) => ({
          value,
          label: translate(`vehicles.detail.tabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
      />
    </>
  );

  return (
    <Screen
      title={vehicle.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={translate("vehicles.edit")}
          onPress={() => navigation.navigate("VehicleForm", params)}
        />
      }
    >
      <ScrollOffsetContext value={scrollOffsetRef}>
        <Tab summary={summary} header={header} />
      </ScrollOffsetContext>
    </Screen>
  );
}
