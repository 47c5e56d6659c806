import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { shareReport } from "@/commands/reports";
import { PeriodChips } from "@/components/ui/periods/PeriodChips";
import {
  Button,
  ChipRow,
  DetailList,
  Icon,
  ListRow,
  FailureNotice,
  Notice,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
} from "@/components/ui/primitives";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import { useInlineAction } from "@/hooks/useAction";
import { useReportSummary } from "@/hooks/useAnalytics";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useToday } from "@/hooks/useToday";
import { sumAllCosts } from "@/lib/costs/costs";
import { describePeriod, type PeriodChoice, resolvePeriod } from "@/lib/dates/periodChoice";
import {
  countReportItems,
  MAX_REPORT_ITEM_COUNT,
  REPORT_TYPES,
  type ReportType,
} from "@/lib/reports/reportTypes";

const TYPE_ICONS = { expense: "cash-multiple", health: "heart-pulse" } as const;

export function ReportsScreen({
  route,
}: StaticScreenProps<{ vehicleId: string | null; periodChoice: PeriodChoice }>) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const { runAction, isRunning, failureCause } = useInlineAction();
  const createReport = useCommand(shareReport);
  const [type, setType] = useState<ReportType>("expense");
  const [vehicleId, setVehicleId] = useState(route.params.vehicleId);
  const [periodChoice, setPeriodChoice] = useState(route.params.periodChoice);

  const scope = { vehicleId, period: resolvePeriod(periodChoice, useToday()) };
  const query = useReportSummary(scope);
  const itemCount = query.data && countReportItems(type, query.data.counts);
  const isTooLong = itemCount !== undefined && itemCount > MAX_REPORT_ITEM_COUNT;
  const hasContent = type === "health" || Boolean(itemCount);

  return (
    <Screen title={translate("reports.title")}>
      <ScrollContent>
        <Section title={translate("reports.type")}>
          {REPORT_TYPES.map((value) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === type}
              variant={value === type ? "selected" : "outlined"}
              icon={TYPE_ICONS[value]}
              tone="brand"
              title={translate(`reports.types.${value}.title`)}
              subtitle={translate(`reports.types.${value}.contents`)}
              trailing={
                <Icon
                  name={value === type ? "check-circle" : "circle-outline"}
                  color={value === type ? "brand" : "onSurfaceVariant"}
                />
              }
              onPress={() => setType(value)}
            />
          ))}
        </Section>
        <Section title={translate("reports.scope")}>
          <ChipRow>
            <VehicleChip
              includesArchived
              vehicleId={vehicleId}
              onSelect={({ id }) => setVehicleId(id)}
              onSelectAll={() => setVehicleId(null)}
            />
          </ChipRow>
          <ChipRow>
            <PeriodChips
              presets={["lastMonth", "threeMonths", "sixMonths", "year", "all"]}
              value={periodChoice}
              onChange={setPeriodChoice}
            />
          </ChipRow>
        </Section>
        <Section title={translate("reports.summary")}>
          <QueryView query={query}>
            {({ counts, costs }) => (
              <DetailList
                details={[
                  {
                    label: translate("periods.label"),
                    value: describePeriod(scope.period, localization),
                  },
                  {
                    label: translate("garage.month.fillUps"),
                    value: formatter.formatNumber(counts.fuelEntries),
                  },
                  {
                    label: translate("reports.services"),
                    value: formatter.formatNumber(counts.services),
                  },
                  {
                    label: translate("reports.expenses"),
                    value: type === "expense" ? formatter.formatNumber(counts.expenses) : null,
                  },
                  {
                    label: translate("reports.total"),
                    value: type === "expense" ? formatter.formatMoney(sumAllCosts(costs)) : null,
                  },
                ]}
              />
            )}
          </QueryView>
        </Section>
        <ListRow
          icon="map-marker-path"
          title={translate("reports.mileage")}
          subtitle={translate("reports.mileageContents")}
          onPress={() => navigation.navigate("MileageClaim", { vehicleId })}
        />
      </ScrollContent>
      <ScreenFooter>
        {itemCount === 0 && (
          <Notice
            tone="info"
            icon="calendar-remove-outline"
            message={translate(`reports.types.${type}.empty`)}
          />
        )}
        {isTooLong && (
          <Notice
            tone="warning"
            icon="file-alert-outline"
            message={translate("reports.tooLong", {
              limit: formatter.formatNumber(MAX_REPORT_ITEM_COUNT),
            })}
          />
        )}
        <FailureNotice title={translate("reports.failed")} cause={failureCause} />
        <Button
          icon="share-variant-outline"
          label={translate(failureCause === null ? "reports.generate" : "common.retry")}
          isBusy={isRunning}
          disabled={!hasContent || isTooLong}
          onPress={() => runAction(() => createReport(type, scope))}
        />
      </ScreenFooter>
    </Screen>
  );
}
