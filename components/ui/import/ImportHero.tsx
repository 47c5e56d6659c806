import { Column, HeroCard, HeroDivider, Row, StatRow, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { type ImportRecord, summarizeKinds } from "@/lib/import/records";

/** The count, date range and totals of the records to import. `records` must not be empty. */
export function ImportHero({ records }: { records: ImportRecord[] }) {
  const { translate, formatter } = useLocalization();
  const dates = records.map(({ date }) => date);
  const start = formatter.formatDate(
    dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
  );
  const end = formatter.formatDate(dates.reduce((latest, date) => (date > latest ? date : latest)));
  return (
    <HeroCard>
      <Column accessible>
        <Text variant="overline" color="onHeroVariant">
          {translate("csvImport.preview.ready")}
        </Text>
        <Row wraps gap="sm" align="baseline">
          <Text variant="display" color="onHero">
            {formatter.formatNumber(records.length)}
          </Text>
          <Text variant="value" color="onHeroVariant">
            {translate("csvImport.preview.records", { count: records.length })}
          </Text>
        </Row>
        <Text variant="caption" color="onHeroVariant">
          {start === end ? start : translate("csvImport.preview.dateRange", { start, end })}
        </Text>
      </Column>
      <HeroDivider />
      <StatRow
        isOnHero
        stats={summarizeKinds(records).map(({ kind, count, totalMilli }) => ({
          label: translate(`csvImport.preview.${kind}`, { count }),
          value: formatter.formatMoney(totalMilli),
        }))}
      />
    </HeroCard>
  );
}
