import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  /** Right-aligned, such as a month's total. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: 2 } });
