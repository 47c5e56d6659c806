import { App } from "@/app/App";
import { SvgMap } from "@/components/ui/map/SvgMap";
import type { NativeViews } from "@/services/nativeViews";
import type { Services } from "@/services/services";
import { seasonalWeatherSource } from "@/services/weatherSource";
import { createFakeIntercomPermissions } from "@/test/fakes/fakeIntercomPermissions";
import { createFakePdfPrinter } from "@/test/fakes/fakePdfPrinter";
import { createFakeStationSource } from "@/test/fakes/fakeStationSource";
import { createFakeWeatherSource } from "@/test/fakes/fakeWeatherSource";
import { createSqlJsDatabaseFiles } from "@/test/fakes/sqlJsDatabaseFiles";
import { randomUUID } from "expo-crypto";
import { clear, createStore, del, get, set } from "idb-keyval";
import type { ComponentType } from "react";

import { fakeRoutePlanner } from "../fakeRoutePlanner";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { BrowserQrScanner } from "./BrowserQrScanner";
import { openBrowserDatabase } from "./database";
import {
  createBrowserFilePicker,
  createBrowserFileStore,
  createBrowserPhotoPicker,
  createBrowserSharing,
} from "./files";
import { getBrowserLocale } from "./locale";
import { createBrowserLocation } from "./location";
import { createBrowserNotifier } from "./notifier";
import { withPrintDialog } from "./printing";
import { getScenario, getUrlParameter } from "./scenario";
import { browserSpeech } from "./speech";
import { createSimulatedIntercom } from "../sample/intercom";
import { sampleReceiptReader } from "../sample/receipts";
import { seedScenario } from "../sample/seedScenario";
import { SAMPLE_STATIONS } from "../sample/stations";

const nativeViews: NativeViews = {
  DatePicker: BrowserDatePicker,
  MapView: SvgMap,
  QrScanner: BrowserQrScanner,
};

/** Builds the app on browser stand-ins. Each scenario keeps its own data in IndexedDB. */
export async function createBrowserApp(): Promise<ComponentType> {
  const scenario = getScenario();
  const storage = createStore(`brim-${scenario}`, "values");
  if (getUrlParameter("reset") !== null) await clear(storage);

  const { database, isNew, saveDatabase } = await openBrowserDatabase(storage);
  const fileStore = await createBrowserFileStore(storage);
  const services: Services = {
    async openDatabase() {
      if (scenario === "broken") throw new Error("unable to open database file");
      return database;
    },
    databaseFiles: createSqlJsDatabaseFiles(fileStore),
    keyValueStore: {
      getItem: async (key) => (await get<string>(key, storage)) ?? null,
      setItem: (key, value) => set(key, value, storage),
      removeItem: (key) => del(key, storage),
    },
    fileStore,
    filePicker: createBrowserFilePicker(fileStore),
    photoPicker: createBrowserPhotoPicker(fileStore, scenario),
    notifier: createBrowserNotifier(scenario),
    pdfPrinter: createFakePdfPrinter(fileStore),
    sharing: withPrintDialog(createBrowserSharing(fileStore), fileStore),
    receiptReader: sampleReceiptReader,
    speech: browserSpeech,
    intercom: createSimulatedIntercom(getUrlParameter("intercom")),
    intercomPermissions: createFakeIntercomPermissions(
      scenario === "denied" ? ["nearbyDevices", "microphone", "camera"] : [],
    ),
    clock: { getNow: () => new Date() },
    locale: getBrowserLocale(),
    location: createBrowserLocation(scenario),
    routePlanner: scenario === "offline" ? null : fakeRoutePlanner,
    stationSource: createFakeStationSource(SAMPLE_STATIONS, scenario === "offline"),
    weatherSource: scenario === "offline" ? createFakeWeatherSource("slow") : seasonalWeatherSource,
    appVersion: "development",
    generateId: randomUUID,
    openSystemSettings: async () => window.alert("On a phone, this opens the system settings."),
    logError: (error) => console.error(error),
  };

  if (isNew) {
    await seedScenario(services, database, scenario);
    await saveDatabase();
  }
  return function BrowserApp() {
    return <App services={services} nativeViews={nativeViews} />;
  };
}
