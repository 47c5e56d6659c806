import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";

import { durationsMs, radii, spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";

import { Column } from "./Layout";
import { Text } from "./Text";
import { IsInSheetContext } from "./TextInput";

const TALL_SNAP_POINTS = ["90%"];
const ANIMATION = { duration: durationsMs.slow };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A tall sheet has a fixed height and brings its own list. Otherwise it fits its content. */
  isTall?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { translate } = useLocalization();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={translate("common.close")}
      accessibilityHint=""
    />
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<BottomSheetBackdropProps, "style">) {
  return <View style={[style, useStyles().background]} />;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, isTall = false, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    toast.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss() {
    // An unmounted sheet also reports its dismissal, at the end of its closing animation.
    if (sheetRef.current) onClose();
  }

  const content = (
    <Column
      role="dialog"
      aria-modal
      aria-label={title}
      gap="md"
      style={[styles.content, isTall ? styles.tall : { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </Column>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBehavior={isTall ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.cardBackground,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  tall: { flex: 1 },
  title: { flexShrink: 0 },
}));
