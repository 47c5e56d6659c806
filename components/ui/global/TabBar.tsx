import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { Icon, Text, Touchable } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { durationsMs, radii, shadows, spacing, touchTargets } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

const SPRING = { duration: durationsMs.normal, dampingRatio: 0.8 };
/** The width of the active tab relative to the others. */
const ACTIVE_TAB_GROW = 2.4;

export interface TabAppearance {
  label: string;
  icon: IconName;
  /** Describes ongoing work, such as a recording trip. The tab then shows a dot. */
  activity?: string;
}

function Tab({
  label,
  icon,
  activity,
  isActive,
  onPress,
}: TabAppearance & { isActive: boolean; onPress: () => void }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withSpring(isActive ? ACTIVE_TAB_GROW : 1, SPRING),
  }));
  return (
    <Animated.View style={[styles.slot, widthStyle]}>
      <Touchable
        role="tab"
        aria-label={activity ? `${label}, ${activity}` : label}
        aria-selected={isActive}
        haptic="selection"
        onPress={onPress}
        style={[styles.tab, isActive && styles.activeTab]}
      >
        <View>
          <Icon name={icon} color={isActive ? "onBrand" : "tabBarIcon"} />
          {activity ? <View style={styles.dot} /> : null}
        </View>
        {isActive && (
          <Text variant="control" color="onBrand" numberOfLines={1} allowFontScaling={false}>
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

interface TabBarProps extends BottomTabBarProps {
  /** By route name. */
  tabs: Record<string, TabAppearance>;
}

/** The floating pill. Only the active tab shows its label. */
export function TabBar({ state, navigation, insets, tabs }: TabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) + spacing.xs },
      ]}
    >
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const appearance = tabs[route.name];
          if (!appearance) throw new Error(`tabs has no entry for route ${route.name}`);
          return (
            <Tab
              key={route.key}
              {...appearance}
              isActive={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  pill: {
    width: "100%",
    maxWidth: 330,
    flexDirection: "row",
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.tabBarBackground,
    boxShadow: shadows.floating,
  },
  slot: { flexBasis: 0 },
  tab: {
    height: touchTargets.default,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radii.full,
  },
  activeTab: { backgroundColor: colors.brand },
  dot: {
    position: "absolute",
    top: -2,
    right: -4,
    width: 9,
    height: 9,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
