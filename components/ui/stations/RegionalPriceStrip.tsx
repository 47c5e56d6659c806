import { Row, Text } from "@/components/ui/primitives";
import { radii, spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { RegionalPrice } from "@/lib/stations/prices";

interface RegionalPriceStripProps {
  fuelType: DispensedFuel;
  price: RegionalPrice | null;
}

export function RegionalPriceStrip({ fuelType, price }: RegionalPriceStripProps) {
  const { translate, formatter } = useLocalization();
  return (
    <Row accessible wraps justify="space-between" style={useStyles().strip}>
      <Text variant="control" color="onBrandContainer">
        {translate("stations.regional.label", { fuel: translate(`fuel.types.${fuelType}`) })}
      </Text>
      <Row gap="sm" align="baseline">
        {price && (
          <Text variant="value" color="onBrandContainer">
            {formatter.formatUnitPrice(price.unitPrice, price.amountUnit)}
          </Text>
        )}
        <Text variant="caption" color="onSurfaceVariant">
          {price
            ? translate("stations.regional.count", { count: price.reportCount })
            : translate("stations.regional.none")}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  strip: {
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.brandContainer,
  },
}));
