import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, spacing, type Tone, tones } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** An inline message: a hint, a warning, a failure or a denied permission. */
export function Notice({ icon, tone = "neutral", title, message, action, onDismiss }: NoticeProps) {
  const { translate } = useLocalization();
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const isNeutral = tone === "neutral";
  return (
    <Row
      gap="md"
      align={action ? "flex-start" : "center"}
      role={tone === "danger" || tone === "warning" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column flex={1} align="flex-start">
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={isNeutral ? "onSurfaceVariant" : foreground}>
          {message}
        </Text>
        {action && (
          <TextButton
            {...action}
            color={isNeutral ? undefined : foreground}
            style={styles.action}
          />
        )}
      </Column>
      {onDismiss && (
        <IconButton
          icon="close"
          label={translate("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.card },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  dismiss: { margin: -10, backgroundColor: "transparent" },
});
