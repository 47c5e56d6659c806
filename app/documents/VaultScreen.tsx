import { useState } from "react";

import { DocumentList } from "@/components/ui/documents/DocumentList";
import { Screen } from "@/components/ui/primitives";
import { VehicleFilter } from "@/components/ui/vehicles/VehicleSelect";
import { useLocalization } from "@/hooks/useLocalization";

export function VaultScreen() {
  const { translate } = useLocalization();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  return (
    <Screen title={translate("documents.vault")}>
      <DocumentList
        vehicleId={vehicleId}
        header={<VehicleFilter includesArchived vehicleId={vehicleId} onChange={setVehicleId} />}
        emptySize="screen"
      />
    </Screen>
  );
}
