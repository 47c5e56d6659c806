/// <reference types="expo/types/metro-require" />
import { Asset } from "expo-asset";

import type { Database } from "@/db/database";
import { findStationsWithin } from "@/db/stationRows";
import { connectStationSet, getSetAttribution } from "@/db/stationSet";

import type { StationSource } from "../stationSource";
import { deviceDatabaseFiles } from "./databaseFiles";

let setPromise: Promise<Database | null> | null = null;

/** iOS reads the file inside the app bundle. Android unpacks it to the cache, under its hash. */
async function connectBundledSet(): Promise<Database | null> {
  // The set is optional and its name has a content hash, so a static import cannot name it.
  const setAssets = require.context("../../assets/stations", false, /\.db$/);
  const [fileName] = setAssets.keys();
  if (fileName === undefined) return null;
  const { localUri } = await Asset.fromModule(setAssets<number>(fileName)).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${fileName} has no localUri`);
  return connectStationSet((await deviceDatabaseFiles.openFile(localUri)).connection);
}

function openBundledSet(): Promise<Database | null> {
  setPromise ??= connectBundledSet().catch((error: unknown) => {
    setPromise = null;
    throw error;
  });
  return setPromise;
}

export const deviceStationSource: StationSource = {
  async findNearbyStations(circle) {
    const stationSet = await openBundledSet();
    return stationSet ? findStationsWithin(stationSet, circle) : [];
  },
  async getAttribution() {
    const stationSet = await openBundledSet();
    return stationSet && getSetAttribution(stationSet);
  },
};
