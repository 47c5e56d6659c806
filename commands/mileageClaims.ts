import { getTripTotals, listDailyDistances, listTrips, type TripFilter } from "@/db/trips";
import { listVehicles } from "@/db/vehicles";
import { CSV_MIME_TYPE, writeCsv } from "@/lib/csv/writeCsv";
import { describePeriod } from "@/lib/dates/periodChoice";
import { UserFacingError } from "@/lib/errors";
import { buildFileName } from "@/lib/text/fileName";
import {
  type ClaimTerms,
  computeMileageClaim,
  getClaimPrecisionKm,
  getTaxYearStart,
  type MileageRates,
} from "@/lib/trips/mileageClaim";
import { listMileageCsvRows, renderMileageClaim } from "@/lib/trips/mileageReport";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";
import { type PdfContext, sharePdf } from "./sharePdf";

const MAX_PDF_TRIP_COUNT = 5000;

type ClaimContext = Pick<CommandContext, "database" | "settings" | "formatter">;

interface ClaimRequest {
  filter: TripFilter;
  rates: MileageRates;
}

function listClaimDays({ database, settings }: ClaimContext, filter: TripFilter) {
  return listDailyDistances(database, filter, getClaimPrecisionKm(settings.distanceUnit));
}

function getClaimTerms(context: ClaimContext, { filter, rates }: ClaimRequest): ClaimTerms {
  const startDate = filter.period.start;
  const period = {
    start: getTaxYearStart(startDate, rates.secondTier?.taxYearStart),
    end: startDate,
  };
  const earlierDays = rates.secondTier ? listClaimDays(context, { ...filter, period }) : [];
  return {
    rates,
    startDate,
    earlierKm: earlierDays.reduce((sum, day) => sum + day.distanceKm, 0),
    distanceUnit: context.settings.distanceUnit,
    currencyDecimals: context.formatter.currencyDecimals,
  };
}

/** The totals of a claim, computed from daily sums instead of single trips. */
export function getMileageSummary(context: ClaimContext, request: ClaimRequest) {
  const { rows, ...totals } = computeMileageClaim(
    listClaimDays(context, request.filter),
    getClaimTerms(context, request),
  );
  return { ...totals, tripCount: rows.reduce((sum, day) => sum + day.tripCount, 0) };
}

function buildClaim(context: CommandContext, request: ClaimRequest) {
  const { database, translate } = context;
  const { filter } = request;
  const vehicleNames = new Map<string | null, string>(
    listVehicles(database).map(({ id, name }) => [id, name]),
  );
  const trips = listTrips(database, filter).map((trip) => ({
    ...trip,
    vehicleName: vehicleNames.get(trip.vehicleId) ?? "",
  }));
  return {
    claim: computeMileageClaim(trips, getClaimTerms(context, request)),
    title: translate("mileage.title"),
    subject: vehicleNames.get(filter.vehicleId) ?? translate("vehicles.all"),
    periodText: describePeriod(filter.period, context),
  };
}

export async function shareMileagePdf(context: PdfContext, request: ClaimRequest): Promise<void> {
  const { database, translate, formatter } = context;
  if (getTripTotals(database, request.filter).tripCount > MAX_PDF_TRIP_COUNT) {
    throw new UserFacingError(
      translate("mileage.tooManyTrips", { limit: formatter.formatNumber(MAX_PDF_TRIP_COUNT) }),
    );
  }
  const { claim, ...heading } = buildClaim(context, request);
  await sharePdf(context, { ...heading, body: renderMileageClaim(context, claim, request.rates) });
}

export async function shareMileageCsv(
  context: CommandContext & Pick<Services, "sharing">,
  request: ClaimRequest,
): Promise<void> {
  const { fileStore, sharing, locale, translate } = context;
  const { claim, title, subject, periodText } = buildClaim(context, request);
  const fileName = buildFileName([translate("common.appName"), title, subject, periodText], "csv");
  const uri = fileStore.getCacheUri(`reports/${fileName}`);
  await fileStore.writeFile(uri, writeCsv(listMileageCsvRows(context, claim), locale));
  await sharing.shareFile(uri, CSV_MIME_TYPE);
}
