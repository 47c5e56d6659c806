import { StyleSheet, View } from "react-native";

import { Row } from "./Layout";
import { Text } from "./Text";

interface StatRowProps {
  stats: { label: string; value: string }[];
  isOnHero?: boolean;
}

/** Figures side by side. One that does not fit moves to the next line instead of being cut. */
export function StatRow({ stats, isOnHero = false }: StatRowProps) {
  return (
    <Row wraps gap="sm" align="flex-start">
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="value" color={isOnHero ? "onHero" : "onSurface"}>
            {value}
          </Text>
          <Text variant="caption" color={isOnHero ? "onHeroVariant" : "onSurfaceVariant"}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: "24%" } });
