import { View } from "react-native";

import { radii } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";

import { Column } from "./Layout";

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Placeholder rows for content that is loading. */
export function Skeleton() {
  const styles = useStyles();
  const { translate } = useLocalization();
  return (
    <Column gap="sm" role="progressbar" aria-label={translate("common.loading")}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { height: 70, borderRadius: radii.card, backgroundColor: colors.controlBackground },
}));
