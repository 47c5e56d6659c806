import { useNavigation } from "@react-navigation/native";

import { BackupSuggestion } from "@/components/ui/backup/BackupSuggestion";
import { MonthHero } from "@/components/ui/garage/MonthHero";
import { VehicleList } from "@/components/ui/garage/VehicleList";
import { VehicleRow } from "@/components/ui/garage/VehicleRow";
import { RoomBanner } from "@/components/ui/intercom/RoomBanner";
import { IconButton, Notice, QueryScreen, Screen } from "@/components/ui/primitives";
import { ReminderBell } from "@/components/ui/reminders/ReminderBell";
import { ReminderStrip } from "@/components/ui/reminders/ReminderStrip";
import { OpenTripBanner } from "@/components/ui/trips/OpenTripBanner";
import { WeatherCard } from "@/components/ui/weather/WeatherCard";
import { useDraftRecovery } from "@/hooks/useFormDraft";
import { useLocalization } from "@/hooks/useLocalization";
import { useGarage } from "@/hooks/useVehicles";

import { EmptyGarage } from "./EmptyGarage";
import { Shortcuts } from "./Shortcuts";
import { VaultRow } from "./VaultRow";

export function GarageScreen() {
  useDraftRecovery();
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const title = translate("garage.title");

  return (
    <QueryScreen kind="tab" title={title} query={useGarage()}>
      {({ vehicles, month, reminders, lastUsedVehicleId }) => (
        <Screen
          kind="tab"
          title={title}
          actions={
            <>
              {vehicles.length + reminders.length > 0 && <ReminderBell reminders={reminders} />}
              <IconButton
                icon="cog-outline"
                label={translate("settings.title")}
                onPress={() => navigation.navigate("Settings")}
              />
            </>
          }
        >
          {vehicles.length === 0 ? (
            <EmptyGarage />
          ) : (
            <VehicleList
              vehicles={vehicles}
              header={
                <>
                  <RoomBanner />
                  <OpenTripBanner />
                  <WeatherCard />
                  <MonthHero summary={month} />
                  {lastUsedVehicleId === null ? (
                    <>
                      <Notice
                        icon="archive-outline"
                        title={translate("garage.allArchived")}
                        message={translate("garage.allArchivedHint")}
                      />
                      <VaultRow />
                    </>
                  ) : (
                    <Shortcuts vehicleId={lastUsedVehicleId} />
                  )}
                  <BackupSuggestion vehicles={vehicles} />
                </>
              }
              renderVehicle={(vehicle) => {
                const reminder = reminders.find(({ vehicleId }) => vehicleId === vehicle.id);
                return (
                  <VehicleRow
                    vehicle={vehicle}
                    onPress={() => navigation.navigate("VehicleDetail", { vehicleId: vehicle.id })}
                  >
                    {reminder && <ReminderStrip reminder={reminder} />}
                  </VehicleRow>
                );
              }}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
