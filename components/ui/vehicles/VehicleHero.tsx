import { Column, HeroCard, HeroDivider, Row, StatRow, Text } from "@/components/ui/primitives";
import type { TankSummary, VehicleSummary } from "@/db/vehicleSummary";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { NO_VALUE } from "@/lib/format/numberFormatter";

import { VehicleLogo } from "./VehicleLogo";

function TankAverage({ tank, isOnlyTank }: { tank: TankSummary; isOnlyTank: boolean }) {
  const { translate, formatter } = useLocalization();
  const { efficiencyFormat } = useSettings();
  const { average } = tank;

  function getCaption(): string {
    if (!average)
      return translate(
        tank.tank === "electric"
          ? "vehicles.detail.noElectricAverage"
          : "vehicles.detail.noAverage",
      );
    if (average.isEstimate) return translate("vehicles.detail.estimate");
    if (average.amountUnit !== "L") return translate(`fuel.types.${tank.defaultFuel}`);
    return formatter.formatEfficiency(
      average,
      efficiencyFormat === "lPer100Km" ? "kmPerL" : "lPer100Km",
    );
  }

  return (
    <Column accessible flex={1}>
      <Text variant="overline" color="onHeroVariant">
        {isOnlyTank
          ? translate("vehicles.detail.average")
          : translate("vehicles.detail.averageOfFuel", {
              fuel: translate(`fuel.types.${tank.defaultFuel}`),
            })}
      </Text>
      <Text variant={isOnlyTank ? "display" : "title"} color="onHero">
        {average ? formatter.formatEfficiencyValue(average) : NO_VALUE}
        {average && (
          <Text
            variant={isOnlyTank ? "value" : "control"}
            color="onHero"
          >{` ${formatter.formatEfficiencyUnit(average)}`}</Text>
        )}
      </Text>
      <Text variant="caption" color="onHeroVariant">
        {getCaption()}
      </Text>
    </Column>
  );
}

/** The header of Vehicle Detail: all-time averages, odometer, cost per distance and range. */
export function VehicleHero({ summary }: { summary: VehicleSummary }) {
  const { translate, formatter } = useLocalization();
  const { vehicle, tanks } = summary;
  const onlyTank = tanks.length === 1 ? tanks[0] : undefined;
  const unit = formatter.distanceUnitLabel;

  const stats = [
    { label: translate("odometer.label"), value: formatter.formatDistance(summary.odometerKm) },
    {
      label: translate("units.perUnit", { unit }),
      value: formatter.formatCostPerDistance(summary.runningCostMilli, summary.distanceKm),
    },
  ];
  // With two fuels each average spans the other's distance too, so neither gives a range.
  if (onlyTank?.average && onlyTank.capacity !== null) {
    stats.push({
      label: translate(
        onlyTank.tank === "electric" ? "vehicles.detail.electricRange" : "vehicles.detail.range",
      ),
      value: formatter.formatDistance(
        (onlyTank.capacity * onlyTank.average.distanceKm) / onlyTank.average.amount,
      ),
    });
  }

  return (
    <HeroCard>
      <Row gap="md" align="flex-start">
        {tanks.map((tank) => (
          <TankAverage key={tank.tank} tank={tank} isOnlyTank={tank === onlyTank} />
        ))}
        {onlyTank && <VehicleLogo vehicle={vehicle} size={48} color="onHero" />}
      </Row>
      <HeroDivider />
      <StatRow isOnHero stats={stats} />
      <Text variant="caption" color="onHeroVariant">
        {translate("vehicles.detail.costIncludes", { unit })}
        {!onlyTank && ` ${translate("vehicles.detail.twoFuels")}`}
      </Text>
    </HeroCard>
  );
}
