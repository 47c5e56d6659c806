import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui/primitives";
import { radii, shadows, typography } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/useTheme";

/** Toasts appear above the tab bar or the main button, which stay usable. */
const FOOTER_CLEARANCE = 84;
const DURATION_MS = 3000;

export function ToastHost() {
  const styles = useStyles();
  return (
    <Toaster
      theme={useTheme().scheme}
      position="bottom-center"
      duration={DURATION_MS}
      offset={useSafeAreaInsets().bottom + FOOTER_CLEARANCE}
      visibleToasts={1}
      icons={{
        success: <Icon name="check-circle" color="screenBackground" />,
        error: <Icon name="alert-circle" color="screenBackground" />,
      }}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toast: {
    borderRadius: radii.card,
    backgroundColor: colors.onSurface,
    boxShadow: shadows.floating,
  },
  title: { ...typography.label, fontWeight: "normal", color: colors.screenBackground },
  description: { ...typography.body, color: colors.screenBackground },
}));
