import { addDefaultPaymentMethods } from "@/commands/paymentMethods";
import { saveSettings } from "@/commands/settings";
import type { Database } from "@/db/database";
import { addDays, toLocalDate } from "@/lib/dates/localDate";
import { createLocalization } from "@/lib/format/localization";
import { getDefaultSettings } from "@/lib/settings/settings";
import { createI18n } from "@/locales";
import type { Services } from "@/services/services";

import { insertSampleDocuments } from "./documents";
import { insertFleet, insertSampleGarage } from "./garages";
import { insertFleetMaintenance, insertSampleMaintenance } from "./maintenance";
import { cacheSampleStations, cacheSampleWeather, insertSampleStations } from "./stations";
import { insertFleetTrips, insertSampleTrips } from "./trips";
import type { Scenario } from "../browser/scenario";

/** Fills a new `database` with the records of `scenario`. */
export async function seedScenario(
  services: Services,
  database: Database,
  scenario: Scenario,
): Promise<void> {
  if (scenario === "empty" || scenario === "broken") return;

  const lastBackupDate =
    scenario === "fleet" ? null : addDays(toLocalDate(services.clock.getNow()), -12);
  const settings = {
    ...getDefaultSettings(services.locale),
    hasCompletedFirstRun: true,
    lastBackupDate,
  };
  const context = {
    ...services,
    ...createLocalization(services.locale, settings, createI18n().t),
    database,
    settings,
  };
  await saveSettings(services, settings);
  addDefaultPaymentMethods(context);

  if (scenario === "fleet") {
    insertFleet(context, 100, 500);
    insertFleetTrips(context, 100, 200);
    insertFleetMaintenance(context, 16, 10);
    return;
  }
  insertSampleGarage(context);
  insertSampleTrips(context);
  insertSampleMaintenance(context);
  insertSampleStations(context);
  await insertSampleDocuments(context);
  await cacheSampleStations(context);
  if (scenario === "offline") await cacheSampleWeather(context);
}
