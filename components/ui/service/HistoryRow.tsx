import { useNavigation } from "@react-navigation/native";

import { Badge, Column, ListRow, RowValue } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { getHistoryRecordTitle, type HistoryRecord } from "@/lib/service/historyRecord";
import { joinDetails } from "@/lib/text/joinDetails";

import { EXPENSE_ICONS, getServiceTypeIcon } from "./icons";

export function HistoryRow({
  record,
  showsVehicle,
}: {
  record: HistoryRecord;
  showsVehicle: boolean;
}) {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { category, odometerKm, parts } = record;
  return (
    <ListRow
      icon={category ? EXPENSE_ICONS[category] : getServiceTypeIcon(record.types[0])}
      tone={category ? "neutral" : "info"}
      title={getHistoryRecordTitle(record, translate)}
      subtitle={joinDetails(
        formatter.formatDayAndMonth(record.date),
        showsVehicle
          ? record.vehicleName
          : odometerKm !== null && formatter.formatDistance(odometerKm),
        record.workshop ?? record.notes,
      )}
      trailing={
        <Column align="flex-end">
          <RowValue
            value={formatter.formatMoney(record.costMilli)}
            unit={
              parts.length > 0
                ? translate("service.history.partCount", { count: parts.length })
                : undefined
            }
          />
          {record.needsReview && <Badge tone="warning" label={translate("fuel.list.review")} />}
        </Column>
      }
      onPress={() =>
        navigation.navigate(category ? "ExpenseForm" : "ServiceForm", { recordId: record.id })
      }
    />
  );
}
