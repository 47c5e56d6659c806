import { StyleSheet } from "react-native";

import type { RestorePreview } from "@/commands/backup/restoreBackup";
import { Card, Row, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";

/** What is on the phone now, beside what the backup would put there. */
export function CountComparison({
  preview: { currentCounts, backupCounts },
}: {
  preview: RestorePreview;
}) {
  const { translate, formatter } = useLocalization();
  const rows = backupCounts
    .map(({ kind, count }, index) => ({
      kind,
      backupCount: count,
      currentCount: currentCounts[index]?.count ?? 0,
    }))
    .filter(
      ({ kind, backupCount, currentCount }) =>
        kind === "vehicles" || backupCount + currentCount > 0,
    );

  return (
    <Card>
      <Row aria-hidden gap="sm" justify="flex-end">
        <Text variant="overline" color="onSurfaceVariant" align="right" style={styles.count}>
          {translate("backup.restore.onPhone")}
        </Text>
        <Text variant="overline" color="onSurfaceVariant" align="right" style={styles.count}>
          {translate("backup.restore.inBackup")}
        </Text>
      </Row>
      {rows.map(({ kind, backupCount, currentCount }) => {
        const label = translate(`backup.kinds.${kind}`);
        return (
          <Row
            key={kind}
            accessible
            role="group"
            aria-label={translate("backup.restore.comparison", {
              label,
              currentCount,
              backupCount,
            })}
            gap="sm"
          >
            <Text style={styles.label}>{label}</Text>
            <Text color="onSurfaceVariant" align="right" style={styles.count}>
              {formatter.formatNumber(currentCount)}
            </Text>
            <Text variant="label" align="right" style={styles.count}>
              {formatter.formatNumber(backupCount)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, count: { width: "26%" } });
