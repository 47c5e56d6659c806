import { useState } from "react";

import { Icon, ListRow, OptionSheet } from "@/components/ui/primitives";
import { VEHICLE_MAKES } from "@/constants/vehicleMakes";
import { useLocalization } from "@/hooks/useLocalization";
import type { VehicleType } from "@/lib/vehicles/vehicleTypes";

import { VehicleTile } from "./VehicleLogo";

interface MakeFieldProps {
  vehicleType: VehicleType;
  /** Empty for no make. */
  value: string;
  onChange: (make: string) => void;
}

export function MakeField({ vehicleType, value, onChange }: MakeFieldProps) {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("vehicles.form.make");
  const renderTile = (make: string) => <VehicleTile vehicle={{ make, type: vehicleType }} />;
  return (
    <>
      <ListRow
        leading={renderTile(value)}
        title={value || translate("vehicles.form.chooseMake")}
        subtitle={label}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[...new Set([value, "", ...VEHICLE_MAKES])].map((make) => ({
            value: make,
            label: make || translate("vehicles.form.noMake"),
            leading: renderTile(make),
          }))}
          value={value}
          createValue={(text) => text}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
