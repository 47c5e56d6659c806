import { useState } from "react";

import { Screen } from "@/components/ui/primitives";
import { HistoryList } from "@/components/ui/service/HistoryList";
import { VehicleFilter } from "@/components/ui/vehicles/VehicleSelect";
import { useLocalization } from "@/hooks/useLocalization";

export function ServiceHistoryScreen() {
  const { translate } = useLocalization();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  return (
    <Screen title={translate("service.history.title")}>
      <HistoryList
        vehicleId={vehicleId}
        header={<VehicleFilter includesArchived vehicleId={vehicleId} onChange={setVehicleId} />}
      />
    </Screen>
  );
}
