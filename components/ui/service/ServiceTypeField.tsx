import { useState } from "react";

import { Chip, ChipRow, FieldError, OptionSheet, Section } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useCustomServiceTypes } from "@/hooks/useServiceHistory";
import {
  appliesToVehicle,
  BUILT_IN_SERVICE_TYPES,
  getServiceTypeLabel,
  resolveServiceType,
  type ServicedVehicle,
  type ServiceType,
} from "@/lib/service/serviceTypes";

import { getServiceTypeIcon } from "./icons";

const COMMON_TYPE_COUNT = 5;

interface ServiceTypeFieldProps {
  label: string;
  /** The types on offer suit at least one of these. With none, all types are offered. */
  vehicles: ServicedVehicle[];
  selectedTypes: ServiceType[];
  onToggle: (type: ServiceType) => void;
  error?: string;
}

/** Chips for the common service types, and a sheet with the rest and with custom ones. */
export function ServiceTypeField({
  label,
  vehicles,
  selectedTypes,
  onToggle,
  error,
}: ServiceTypeFieldProps) {
  const { translate } = useLocalization();
  const { data: customTypes = [] } = useCustomServiceTypes();
  const [isOpen, setIsOpen] = useState(false);
  const suitedTypes = BUILT_IN_SERVICE_TYPES.filter(
    (type) => vehicles.length === 0 || vehicles.some((vehicle) => appliesToVehicle(type, vehicle)),
  );
  const toOption = (type: ServiceType) => ({
    value: type,
    label: getServiceTypeLabel(type, translate),
    icon: getServiceTypeIcon(type),
  });

  return (
    <Section title={label}>
      <ChipRow>
        {[...new Set([...suitedTypes.slice(0, COMMON_TYPE_COUNT), ...selectedTypes])]
          .map(toOption)
          .map(({ value, ...chipProps }) => (
            <Chip
              key={value}
              {...chipProps}
              role="checkbox"
              aria-checked={selectedTypes.includes(value)}
              variant={selectedTypes.includes(value) ? "selectedValue" : "default"}
              onPress={() => onToggle(value)}
            />
          ))}
        <Chip icon="plus" label={translate("service.moreTypes")} onPress={() => setIsOpen(true)} />
      </ChipRow>
      <FieldError message={error} />
      {isOpen && (
        <OptionSheet
          label={label}
          searchLabel={translate("service.typeSearch")}
          options={[...suitedTypes, ...customTypes].map(toOption)}
          value=""
          createValue={(name) =>
            resolveServiceType(name, [...customTypes, ...selectedTypes], translate)
          }
          onChange={(type) => !selectedTypes.includes(type) && onToggle(type)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
