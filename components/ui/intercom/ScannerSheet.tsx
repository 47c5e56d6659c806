import { useState } from "react";
import { View } from "react-native";

import { Button, Notice, playHaptic, Sheet } from "@/components/ui/primitives";
import { radii } from "@/constants/theme";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { decodeQrText } from "@/lib/intercom/roomCode";

interface ScannerSheetProps {
  onCodeScanned: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({ onCodeScanned, onClose }: ScannerSheetProps) {
  const styles = useStyles();
  const { nativeViews, services } = useAppInstance();
  const { translate } = useLocalization();
  const [failure, setFailure] = useState<"foreign" | "error" | null>(null);

  function handleScan(text: string): void {
    const code = decodeQrText(text);
    if (code === null) return setFailure("foreign");
    playHaptic("success");
    onClose();
    onCodeScanned(code);
  }

  function handleError(error: Error): void {
    services.logError(error);
    setFailure("error");
  }

  return (
    <Sheet title={translate("intercom.lobby.scan")} onClose={onClose}>
      <View style={styles.preview}>
        <nativeViews.QrScanner onScan={handleScan} onError={handleError} />
        <View style={styles.viewfinder} />
      </View>
      {failure ? (
        <Notice
          tone="warning"
          icon={failure === "foreign" ? "qrcode-remove" : "camera-off-outline"}
          title={translate(`intercom.scanner.${failure}Title`)}
          message={translate(`intercom.scanner.${failure}Message`)}
        />
      ) : (
        <Notice icon="qrcode-scan" message={translate("intercom.scanner.hint")} />
      )}
      <Button
        variant="secondary"
        label={translate("intercom.scanner.typeCode")}
        onPress={onClose}
      />
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  preview: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radii.hero,
    backgroundColor: colors.tabBarBackground,
  },
  viewfinder: {
    position: "absolute",
    inset: "14%",
    pointerEvents: "none",
    borderWidth: 3,
    borderRadius: radii.hero,
    borderColor: colors.onHero,
  },
}));
