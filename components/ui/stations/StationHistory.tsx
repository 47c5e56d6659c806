import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { deletePriceReport } from "@/commands/stations";
import {
  IconButton,
  List,
  ListRow,
  Notice,
  QueryView,
  SectionHeader,
  SegmentedControl,
  showSuccessToast,
} from "@/components/ui/primitives";
import type { StationFillUp } from "@/db/stationDetail";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { useStationFillUps, useStationReports } from "@/hooks/useStations";
import { useToday } from "@/hooks/useToday";
import { getAmountUnit } from "@/lib/fuel/fuelTypes";
import type { PriceReport } from "@/lib/stations/prices";
import { formatReportTime } from "@/lib/stations/priceText";
import { joinDetails } from "@/lib/text/joinDetails";

import { getFuelIcon } from "./icons";

type HistoryItem = PriceReport | StationFillUp;

/** A typed report can be deleted here. A fill-up's price is corrected in its own form. */
function ReportRow({ report }: { report: PriceReport }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const today = useToday();
  const { runAction } = useAction();
  const { requestConfirmation } = useDialog();
  const deleteReport = useCommand(deletePriceReport);
  const price = formatter.formatUnitPrice(report.unitPrice, report.amountUnit);
  const title = joinDetails(price, translate(`fuel.types.${report.fuelType}`));
  const subtitle = joinDetails(
    translate(`stations.price.${report.source}`),
    formatReportTime(localization, report, today),
  );

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: translate("stations.report.deleteTitle"),
      message: translate("stations.report.deleteMessage", { price }),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReport(report.id);
    showSuccessToast(translate("stations.report.deleted"));
  }

  return report.source === "fillUp" ? (
    <ListRow
      icon={getFuelIcon(report.fuelType)}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate("FuelForm", { entryId: report.id })}
    />
  ) : (
    <ListRow
      icon="tag-outline"
      title={title}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={translate("stations.report.deleteLabel", { price })}
          onPress={() => runAction(confirmDeletion)}
        />
      }
    />
  );
}

function FillUpRow({ fillUp }: { fillUp: StationFillUp }) {
  const navigation = useNavigation();
  const { formatter } = useLocalization();
  return (
    <ListRow
      icon={getFuelIcon(fillUp.fuelType)}
      tone="brand"
      title={joinDetails(
        formatter.formatAmount(fillUp.amount, getAmountUnit(fillUp.fuelType, fillUp.cngUnit)),
        formatter.formatMoney(fillUp.totalMilli),
      )}
      subtitle={joinDetails(formatter.formatShortDate(fillUp.date, useToday()), fillUp.vehicleName)}
      onPress={() => navigation.navigate("FuelForm", { entryId: fillUp.id })}
    />
  );
}

/** A station's reports or fill-ups, below `header`. */
export function StationHistory({ stationId, header }: { stationId: string; header: ReactNode }) {
  const { translate } = useLocalization();
  const [showsFillUps, setShowsFillUps] = useState(false);
  const reportsQuery = useStationReports(stationId);
  const fillUpsQuery = useStationFillUps(stationId);
  const query = showsFillUps ? fillUpsQuery : reportsQuery;
  const title = translate("stations.detail.history");
  const emptyMessage = translate(
    showsFillUps ? "stations.detail.noFillUps" : "stations.detail.noReports",
  );
  return (
    <List<HistoryItem>
      items={query.data ?? []}
      getKey={({ id }) => id}
      renderItem={(item) =>
        "source" in item ? <ReportRow report={item} /> : <FillUpRow fillUp={item} />
      }
      header={
        <>
          {header}
          <SectionHeader title={title} />
          <SegmentedControl
            label={title}
            options={[
              { value: false, label: translate("stations.detail.reports") },
              { value: true, label: translate("stations.detail.fillUps") },
            ]}
            value={showsFillUps}
            onChange={setShowsFillUps}
          />
        </>
      }
      empty={
        <QueryView<HistoryItem[]> query={query}>
          {() => <Notice icon="history" message={emptyMessage} />}
        </QueryView>
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
    />
  );
}
