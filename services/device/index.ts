import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { SvgMap } from "@/components/ui/map/SvgMap";

import { deviceNotifier } from "./notifier";
import { deviceSpeech } from "./speech";
import type { NativeViews } from "../nativeViews";
import type { Services } from "../services";
import { seasonalWeatherSource } from "../weatherSource";
import { openDeviceDatabase } from "./database";
import { deviceDatabaseFiles } from "./databaseFiles";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { DeviceQrScanner } from "./DeviceQrScanner";
import { deviceFilePicker } from "./filePicker";
import { deviceFileStore } from "./fileStore";
import { createDeviceIntercom, deviceIntercomPermissions } from "./intercom";
import { deviceLocation } from "./location";
import { devicePdfPrinter } from "./pdfPrinter";
import { devicePhotoPicker } from "./photoPicker";
import { deviceReceiptReader } from "./receiptReader";
import { deviceStationSource } from "./stationSource";
import { IS_SYSTEM_MAP_AVAILABLE, SystemMap } from "./SystemMap";

export function createDeviceServices(): Services {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    openDatabase: openDeviceDatabase,
    databaseFiles: deviceDatabaseFiles,
    keyValueStore: AsyncStorage,
    fileStore: deviceFileStore,
    filePicker: deviceFilePicker,
    photoPicker: devicePhotoPicker,
    notifier: deviceNotifier,
    pdfPrinter: devicePdfPrinter,
    receiptReader: deviceReceiptReader,
    sharing: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
    speech: deviceSpeech,
    intercom: createDeviceIntercom(),
    intercomPermissions: deviceIntercomPermissions,
    location: deviceLocation,
    routePlanner: null,
    stationSource: deviceStationSource,
    weatherSource: seasonalWeatherSource,
    clock: { getNow: () => new Date() },
    locale: { languageTag, regionCode, currencyCode, decimalSeparator: decimalSeparator ?? "." },
    appVersion: Constants.expoConfig?.version ?? "",
    generateId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    logError: (error) => console.error(error),
  };
}

export const deviceViews: NativeViews = {
  DatePicker: DeviceDatePicker,
  MapView: IS_SYSTEM_MAP_AVAILABLE ? SystemMap : SvgMap,
  QrScanner: DeviceQrScanner,
};
