import { SegmentedControl } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { TRIP_PURPOSES, type TripPurpose } from "@/lib/trips/trip";

interface PurposeControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function PurposeControl<Value extends TripPurpose | null>({
  purposes,
  ...props
}: PurposeControlProps<Value> & { purposes: readonly Value[] }) {
  const { translate } = useLocalization();
  const getLabel = (purpose: TripPurpose | null) => translate(`trips.purposes.${purpose ?? "all"}`);
  return (
    <SegmentedControl
      {...props}
      label={translate("trips.purpose")}
      options={purposes.map((value) => ({ value, label: getLabel(value) }))}
    />
  );
}

export function PurposeSelect(props: PurposeControlProps<TripPurpose>) {
  return <PurposeControl {...props} purposes={TRIP_PURPOSES} />;
}

/** Null stands for all purposes. */
export function PurposeFilter(props: PurposeControlProps<TripPurpose | null>) {
  return <PurposeControl {...props} purposes={[null, ...TRIP_PURPOSES]} />;
}
