import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { Icon, Row, Text, Touchable } from "@/components/ui/primitives";
import { radii, shadows, spacing, touchTargets } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";

interface StationSheetProps {
  title: string;
  action: ReactNode;
  collapsedHeight: number;
  /** The height that stays uncovered when the sheet is expanded. */
  topInset: number;
  children: ReactNode;
}

/** A sheet over the map that never closes. Dragging it or pressing its title expands it. */
export function StationSheet({
  title,
  action,
  collapsedHeight,
  topInset,
  children,
}: StationSheetProps) {
  const styles = useStyles();
  const { translate } = useLocalization();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[collapsedHeight, "100%"]}
      topInset={topInset}
      backgroundComponent={null}
      handleComponent={null}
      onChange={(index) => setIsExpanded(index > 0)}
      style={styles.sheet}
    >
      <View style={styles.handle} />
      <Row gap="md" justify="space-between" style={styles.header}>
        <Touchable
          aria-label={translate(isExpanded ? "stations.map.collapse" : "stations.map.expand")}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          style={styles.toggle}
        >
          <Text variant="heading">{title}</Text>
          <Icon name={isExpanded ? "chevron-down" : "chevron-up"} color="onSurfaceVariant" />
        </Touchable>
        {action}
      </Row>
      {children}
    </BottomSheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.screenBackground,
    boxShadow: shadows.floating,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: spacing.lg },
  toggle: {
    minHeight: touchTargets.default,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
}));
