import Svg, { Circle, G, Path } from "react-native-svg";

import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";

import { HeroCard } from "./HeroCard";
import { Column } from "./Layout";
import { Text } from "./Text";

/** The app's gauge mark and name, above a `caption`. */
export function BrandHero({ caption }: { caption: string }) {
  const { translate } = useLocalization();
  const { colors } = useTheme();
  return (
    <HeroCard>
      <Column align="center" gap="xs">
        <Svg width={140} height={104} viewBox="0 -14 140 104">
          <G fill="none" strokeLinecap="round" strokeWidth={14}>
            <Path d="M10 70a60 60 0 0 1 120 0" stroke={colors.heroMuted} />
            <Path d="M10 70a60 60 0 0 1 112-30" stroke={colors.onHero} />
            <Path d="M70 70l33-19" stroke={colors.highlight} strokeWidth={8} />
          </G>
          <Circle cx={70} cy={70} r={10} fill={colors.highlight} />
        </Svg>
        <Text role="heading" variant="display" color="onHero">
          {translate("common.appName")}
        </Text>
        <Text color="onHero" align="center">
          {caption}
        </Text>
      </Column>
    </HeroCard>
  );
}
