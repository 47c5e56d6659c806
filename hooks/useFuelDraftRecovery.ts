import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { takeFuelDraft } from "@/commands/fuelDraft";

import { useServices } from "./useAppInstance";

/** Reopens the fuel form if the app was killed behind the camera. Call it in the first screen. */
export function useFuelDraftRecovery(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    takeFuelDraft(services)
      .then((draft) => draft && navigation.navigate("FuelForm", { draft }))
      .catch(services.logError);
  }, [services, navigation]);
}
