import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { Button, EmptyState, Screen, ScrollContent } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";

interface NoVehicleScreenProps extends Pick<ComponentProps<typeof Screen>, "title" | "kind"> {
  feature: "trips" | "reminders";
}

/** Stands in for a screen that needs a vehicle while the garage has none in use. */
export function NoVehicleScreen({ feature, ...props }: NoVehicleScreenProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <Screen {...props}>
      <ScrollContent>
        <EmptyState
          size="screen"
          icon="garage-variant"
          title={translate(`${feature}.noVehicle.title`)}
          message={translate(`${feature}.noVehicle.message`)}
        >
          <Button
            label={translate("vehicles.add")}
            onPress={() => navigation.dispatch(StackActions.replace("VehicleForm", {}))}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
