import { Chip, ChipRow, Section } from "@/components/ui/primitives";
import type { Trip } from "@/db/schema/trips";
import { useLocalization } from "@/hooks/useLocalization";
import { formatTripTitle } from "@/lib/trips/tripText";

import { useRepeatTrip } from "./useRepeatTrip";

/** Chips that each log one of `trips` again. */
export function RegularTrips({ trips }: { trips: Trip[] }) {
  const { translate } = useLocalization();
  const repeatTrip = useRepeatTrip();
  if (trips.length === 0) return null;
  return (
    <Section title={translate("trips.repeat.title")}>
      <ChipRow scrolls>
        {trips.map((trip) => {
          const name = formatTripTitle(translate, trip);
          return (
            <Chip
              key={name}
              icon="plus"
              label={name}
              aria-label={translate("trips.repeat.label", { name })}
              onPress={() => repeatTrip(trip)}
            />
          );
        })}
      </ChipRow>
    </Section>
  );
}
