import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ThemeProvider } from "@/components/ui/global/ThemeProvider";
import { Button, Card, EmptyState, Text } from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";
import { describeError } from "@/lib/errors";

function RecoveryContent({ error, resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  const { t: translate } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          size="screen"
          tone="warning"
          icon="hazard-lights"
          title={translate("common.recovery.title")}
          message={translate("common.recovery.message")}
        >
          <Card variant="filled">
            <Text selectable variant="caption" color="onSurfaceVariant">
              {describeError(error, translate)}
            </Text>
          </Card>
          <Button label={translate("common.retry")} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Replaces the app after a failed start-up or render. It needs no data and changes none. */
export function RecoveryScreen(props: FallbackProps) {
  return (
    <ThemeProvider appearance="system">
      <RecoveryContent {...props} />
    </ThemeProvider>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, padding: spacing.lg },
}));
