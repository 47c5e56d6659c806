import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, touchTargets } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

/** Keeps a focused field and its message above the footer, which rides on the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 130;

export interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  /** A tab has a large title, a stack screen a back button, and a modal a close button. */
  kind?: "tab" | "stack" | "modal";
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, kind = "stack", actions, children }: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const isTab = kind === "tab";
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      {title !== undefined && (
        <Row gap="sm" style={styles.header}>
          {!isTab && (
            <View style={styles.side}>
              <IconButton
                icon={kind === "modal" ? "close" : "chevron-left"}
                label={translate(kind === "modal" ? "common.close" : "common.back")}
                onPress={() => navigation.goBack()}
              />
            </View>
          )}
          <Text
            role="heading"
            variant={isTab ? "title" : "heading"}
            align={isTab ? undefined : "center"}
            numberOfLines={1}
          >
            {title}
          </Text>
          <Row gap="sm" justify="flex-end" style={styles.side}>
            {actions}
          </Row>
        </Row>
      )}
      {children}
    </View>
  );
}

/** The padding with which scrolling content clears the gutters, the tab bar and the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.lg,
  };
}

/** The scrolling body of a screen that is not a list. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Column gap="md" style={[styles.content, useContentPadding()]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

/** Pins a screen's main action to the bottom, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { flexGrow: 1, minWidth: touchTargets.default },
  content: { flexGrow: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.screenBackground,
  },
}));
