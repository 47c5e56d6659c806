import { useState } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeProvider } from "@/components/ui/global/ThemeProvider";
import { Button, Column, IconButton, Row, Text } from "@/components/ui/primitives";
import { spacing, themes } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import type { PhotoInput } from "@/lib/photos/photoInput";
import { FULL_REGION, rotateRegion, type ScanRegion } from "@/lib/receipts/scanRegion";

import { CropFrame } from "./CropFrame";
import { RotatedPhoto } from "./RotatedPhoto";

interface CropModalProps {
  photo: PhotoInput;
  onConfirm: (region: ScanRegion) => void;
  onClose: () => void;
}

/** Selects the part of a photo to read. The picker's own editor crops only to a square on iOS. */
export function CropModal({ photo, onConfirm, onClose }: CropModalProps) {
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const [region, setRegion] = useState(FULL_REGION);
  const title = translate("receipts.crop.title");

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeProvider appearance="dark">
        <GestureHandlerRootView
          style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row gap="sm" style={styles.header}>
            <IconButton icon="close" label={translate("common.close")} onPress={onClose} />
            <Text role="heading" variant="heading" align="center" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="rotate-right"
              label={translate("receipts.crop.rotate")}
              onPress={() => setRegion(rotateRegion)}
            />
          </Row>
          <RotatedPhoto photo={photo} quarterTurnCount={region.quarterTurnCount}>
            {(size) => <CropFrame {...size} region={region} onChange={setRegion} />}
          </RotatedPhoto>
          <Column gap="md" style={styles.footer}>
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {translate("receipts.crop.hint")}
            </Text>
            <Button label={translate("receipts.crop.read")} onPress={() => onConfirm(region)} />
          </Column>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, backgroundColor: themes.dark.colors.screenBackground },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
