import type { ReactNode } from "react";

import { Card, Row, Text } from "@/components/ui/primitives";

export function ChartCard({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children: ReactNode;
}) {
  return (
    <Card>
      <Row gap="md" justify="space-between">
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="right">
          {detail}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
