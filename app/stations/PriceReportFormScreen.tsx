import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { reportPrice } from "@/commands/stations";
import {
  ChipSelect,
  FormScreen,
  FormTextField,
  ListRow,
  QueryScreen,
  Section,
} from "@/components/ui/primitives";
import { getFuelIcon } from "@/components/ui/stations/icons";
import type { StationDetail } from "@/db/stationDetail";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { useStationDetail } from "@/hooks/useStations";
import { useToday } from "@/hooks/useToday";
import { DISPENSED_FUELS, type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import { createFieldSchemas, MAX_MONEY_MILLI } from "@/lib/input/fieldSchemas";
import { isUnusualPrice } from "@/lib/stations/prices";
import { formatPriceUnit, formatReportAge } from "@/lib/stations/priceText";
import { getStationName } from "@/lib/stations/station";
import { joinDetails } from "@/lib/text/joinDetails";
import { fromMilli } from "@/lib/units/money";

import type { StationParams } from "./StationDetailScreen";

export function PriceReportFormScreen({ route }: StaticScreenProps<StationParams>) {
  const { station, fuelType } = route.params;
  return (
    <QueryScreen kind="modal" title="" query={useStationDetail(station, fuelType)}>
      {(detail) => <PriceReportForm detail={detail} initialFuel={fuelType} />}
    </QueryScreen>
  );
}

interface PriceReportFormProps {
  detail: StationDetail;
  initialFuel: DispensedFuel;
}

function PriceReportForm({
  detail: { station, newestReports, cngUnit },
  initialFuel,
}: PriceReportFormProps) {
  const localization = useLocalization();
  const { translate, formatter, codecs } = localization;
  const today = useToday();
  const { requestConfirmation } = useDialog();
  const saveReport = useCommand(reportPrice);
  const [fuelType, setFuelType] = useState(initialFuel);
  const amountUnit = getAmountUnit(fuelType, cngUnit);
  const formatPrice = (unitPrice: number) => formatter.formatUnitPrice(unitPrice, amountUnit);
  const lastReport = newestReports.find(
    (report) => report.fuelType === fuelType && report.amountUnit === amountUnit,
  );

  const schema = z.object({
    unitPrice: createFieldSchemas(translate).createRequiredNumber(
      codecs.getUnitPriceCodec(amountUnit),
      { max: fromMilli(MAX_MONEY_MILLI), isPositive: true },
      translate("stations.report.required"),
    ),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { unitPrice: "" } });

  async function confirmPrice(unitPrice: number): Promise<boolean> {
    if (!lastReport || !isUnusualPrice(unitPrice, lastReport.unitPrice)) return true;
    const price = formatPrice(unitPrice);
    return requestConfirmation({
      title: translate("fuel.priceCheck.title", {
        price,
        unit: formatter.getAmountUnitLabel(amountUnit),
      }),
      message: translate("stations.report.unusual", {
        lastPrice: formatPrice(lastReport.unitPrice),
      }),
      confirmLabel: translate("fuel.priceCheck.keep", { price }),
      cancelLabel: translate("stations.report.correct"),
    });
  }

  async function submitReport({ unitPrice }: z.output<typeof schema>) {
    if (!(await confirmPrice(unitPrice))) return null;
    await saveReport(station, { fuelType, unitPrice, cngUnit });
    return translate("stations.report.saved");
  }

  return (
    <FormScreen
      title={translate("stations.report.title")}
      form={form}
      submitLabel={translate("stations.report.save")}
      submitDetail={translate("stations.report.private")}
      onSubmit={submitReport}
    >
      <ListRow
        icon={getFuelIcon(fuelType)}
        tone="brand"
        title={getStationName(translate, station)}
        subtitle={station.address ?? undefined}
      />
      <Section title={translate("fuel.form.fuelType")}>
        <ChipSelect
          label={translate("fuel.form.fuelType")}
          options={DISPENSED_FUELS.map((value) => ({
            value,
            label: translate(`fuel.types.${value}`),
          }))}
          value={fuelType}
          onChange={setFuelType}
        />
      </Section>
      <FormTextField
        autoFocus
        kind="largeNumber"
        control={form.control}
        name="unitPrice"
        label={translate("fuel.form.unitPrice")}
        unit={`${formatter.currencySymbol} ${formatPriceUnit(localization, amountUnit)}`}
        hint={
          lastReport &&
          joinDetails(
            translate("stations.report.last", { price: formatPrice(lastReport.unitPrice) }),
            formatReportAge(localization, lastReport, today),
          )
        }
      />
    </FormScreen>
  );
}
