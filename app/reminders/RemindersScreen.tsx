import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  Button,
  EmptyState,
  IconButton,
  List,
  QueryView,
  Screen,
  SectionHeader,
} from "@/components/ui/primitives";
import { NotificationNotice } from "@/components/ui/reminders/NotificationNotice";
import { ReminderCard } from "@/components/ui/reminders/ReminderCard";
import { VehicleFilter } from "@/components/ui/vehicles/VehicleSelect";
import { useLocalization } from "@/hooks/useLocalization";
import { useReminders } from "@/hooks/useReminders";
import type { Reminder } from "@/lib/reminders/reminder";

const SECTIONS = ["opened", "attention", "onTrack"] as const;

type RemindersParams = {
  vehicleId?: string;
  /** The reminder of a tapped notification, which is listed first. */
  reminderId?: string | null;
};

export function RemindersScreen({ route }: StaticScreenProps<RemindersParams>) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const [vehicleId, setVehicleId] = useState(route.params.vehicleId ?? null);
  const query = useReminders(vehicleId);

  function getSection({ id, status }: Reminder) {
    if (id === route.params.reminderId) return "opened";
    return status.state === "ok" ? "onTrack" : "attention";
  }

  const rows = SECTIONS.flatMap((section) =>
    (query.data ?? [])
      .filter((reminder) => getSection(reminder) === section)
      .map((reminder, index) => ({ reminder, heading: index === 0 && section })),
  );
  const openForm = () => navigation.navigate("ReminderForm", { vehicleId });

  return (
    <Screen
      title={translate("reminders.title")}
      actions={
        <>
          <IconButton
            icon="history"
            label={translate("service.history.title")}
            onPress={() => navigation.navigate("ServiceHistory")}
          />
          <IconButton icon="plus" label={translate("reminders.add")} onPress={openForm} />
        </>
      }
    >
      <List
        items={query.error ? [] : rows}
        getKey={({ reminder }) => reminder.id}
        header={
          <>
            <VehicleFilter vehicleId={vehicleId} onChange={setVehicleId} />
            {rows.length > 0 && <NotificationNotice />}
          </>
        }
        renderItem={({ reminder, heading }) => (
          <>
            {heading && <SectionHeader title={translate(`reminders.sections.${heading}`)} />}
            <ReminderCard reminder={reminder} />
          </>
        )}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                size="screen"
                icon="bell-outline"
                title={translate("reminders.emptyTitle")}
                message={translate("reminders.emptyMessage")}
              >
                <Button label={translate("reminders.add")} onPress={openForm} />
              </EmptyState>
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
