import { Card } from "./Card";
import { Row } from "./Layout";
import { Text } from "./Text";

interface DetailListProps {
  /** Rows without a value are left out. */
  details: { label: string; value: string | null | undefined }[];
}

/** A card of labelled values, laid out like a receipt. */
export function DetailList({ details }: DetailListProps) {
  return (
    <Card>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} accessible gap="lg" align="flex-start" justify="space-between">
            <Text color="onSurfaceVariant" style={{ flexShrink: 0 }}>
              {label}
            </Text>
            <Text variant="label" align="right">
              {value}
            </Text>
          </Row>
        ))}
    </Card>
  );
}
