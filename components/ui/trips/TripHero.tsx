import type { ComponentProps, ReactNode } from "react";

import { Column, HeroCard, HeroDivider, StatRow, Text } from "@/components/ui/primitives";

interface TripHeroProps extends Pick<ComponentProps<typeof StatRow>, "stats"> {
  label: string;
  value: string;
  children?: ReactNode;
}

const MAX_DISPLAY_LENGTH = 11;

/** One main figure over a row of smaller ones. */
export function TripHero({ label, value, stats, children }: TripHeroProps) {
  return (
    <HeroCard>
      <Column accessible>
        <Text variant="overline" color="onHeroVariant">
          {label}
        </Text>
        <Text variant={value.length > MAX_DISPLAY_LENGTH ? "title" : "display"} color="onHero">
          {value}
        </Text>
      </Column>
      <HeroDivider />
      <StatRow isOnHero stats={stats} />
      {children}
    </HeroCard>
  );
}
