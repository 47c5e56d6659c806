import type { CommandContext } from "@/commands/context";
import { saveSettings } from "@/commands/settings";
import { createLocalization } from "@/lib/format/localization";
import { getDefaultSettings, type Settings } from "@/lib/settings/settings";
import type { DeviceLocale } from "@/lib/settings/unitSettings";
import { createI18n } from "@/locales";
import type { Services } from "@/services/services";

import { openMemoryDatabase } from "./database";
import { createFakeClock } from "./fakes/fakeClock";
import { createFakeIntercomPermissions } from "./fakes/fakeIntercomPermissions";
import { createFakeLocation } from "./fakes/fakeLocation";
import { createFakeNotifier } from "./fakes/fakeNotifier";
import { createFakePdfPrinter } from "./fakes/fakePdfPrinter";
import { createFakeFilePicker, createFakePhotoPicker } from "./fakes/fakePickers";
import { createFakeRadioNetwork } from "./fakes/fakeRadioNetwork";
import { createFakeReceiptReader } from "./fakes/fakeReceiptReader";
import { createFakeSharing } from "./fakes/fakeSharing";
import { createFakeSpeech } from "./fakes/fakeSpeech";
import { createFakeStationSource } from "./fakes/fakeStationSource";
import { createFakeWeatherSource } from "./fakes/fakeWeatherSource";
import { createMemoryFileStore } from "./fakes/memoryFileStore";
import { createMemoryKeyValueStore } from "./fakes/memoryKeyValueStore";
import { createSqlJsDatabaseFiles } from "./fakes/sqlJsDatabaseFiles";
import { createPhone } from "./intercom";

const TEST_SETTINGS = {
  distanceUnit: "km",
  volumeUnit: "L",
  efficiencyFormat: "kmPerL",
  hasCompletedFirstRun: true,
} as const;

interface TestOptions {
  languageTag?: string;
  settings?: Partial<Settings>;
}

export function createLocale(languageTag: string): DeviceLocale {
  return {
    languageTag,
    regionCode: languageTag.split("-")[1] ?? null,
    currencyCode: "EUR",
    decimalSeparator: new Intl.NumberFormat(languageTag).format(1.5).charAt(1),
  };
}

/** The locale, settings and localization of a test: by default Irish English, km, litres, km/L and euros. */
export function createTestLocalization({ languageTag = "en-IE", ...options }: TestOptions = {}) {
  const locale = createLocale(languageTag);
  const settings: Settings = {
    ...getDefaultSettings(locale),
    ...TEST_SETTINGS,
    ...options.settings,
  };
  return { locale, settings, ...createLocalization(locale, settings, createI18n().t) };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** An empty app on fakes, on 8 January 2027. It serves as both CommandContext and Services. */
export async function createTestContext(options: TestOptions = {}) {
  const database = await openMemoryDatabase();
  const fileStore = createMemoryFileStore();
  const clock = createFakeClock("2027-01-08T09:41:00");
  const loggedErrors: unknown[] = [];
  let idCount = 0;

  const context = {
    ...createTestLocalization(options),
    database,
    openDatabase: async () => database,
    databaseFiles: createSqlJsDatabaseFiles(fileStore),
    keyValueStore: createMemoryKeyValueStore(),
    fileStore,
    filePicker: createFakeFilePicker(fileStore),
    photoPicker: createFakePhotoPicker(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
    receiptReader: createFakeReceiptReader(),
    sharing: createFakeSharing(),
    location: createFakeLocation(),
    routePlanner: null,
    stationSource: createFakeStationSource(),
    weatherSource: createFakeWeatherSource(),
    speech: createFakeSpeech(),
    notifier: createFakeNotifier(clock),
    clock,
    intercom: createPhone(createFakeRadioNetwork(), "Phone").transport,
    intercomPermissions: createFakeIntercomPermissions(),
    appVersion: "1.0.0",
    generateId: () => `id-${String(++idCount).padStart(6, "0")}`,
    openSystemSettings: async () => {},
    loggedErrors,
    logError: (error: unknown) => void loggedErrors.push(error),
  };
  await saveSettings(context, context.settings);
  return context satisfies CommandContext & Services;
}
