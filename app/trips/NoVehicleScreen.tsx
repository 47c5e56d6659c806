import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { Button, EmptyState, Screen, ScrollContent } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";

/** Stands in for a screen that needs a vehicle while the garage has none in use. */
export function NoVehicleScreen(props: Pick<ComponentProps<typeof Screen>, "title" | "kind">) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <Screen {...props}>
      <ScrollContent>
        <EmptyState
          size="screen"
          icon="garage-variant"
          title={translate("trips.noVehicle.title")}
          message={translate("trips.noVehicle.message")}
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
