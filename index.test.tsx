import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { isTaskDefined } from "expo-task-manager";

import { openSqlJsConnection } from "@/test/fakes/sqlJsConnection";
import { fillFields, flushUpdates, pressControl } from "@/test/renderApp";

// Only native code is replaced: the entry point and the device services are the real ones.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "en-US", regionCode: "US", currencyCode: "USD", decimalSeparator: "." },
  ],
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-date-picker", () => ({}));
jest.mock("@/modules/backup-exclusion");
jest.mock("@/modules/intercom", () => ({ intercomModule: { addListener: jest.fn() } }));

beforeAll(async () => {
  const connection = { ...(await openSqlJsConnection()), execSync: jest.fn() };
  jest.requireMock("expo-sqlite").openDatabaseSync.mockReturnValue(connection);
  jest.requireActual("./index");
});

test("the production entry defines the location task without mounting the app", () => {
  expect(isTaskDefined("trip-recording")).toBe(true);
});

test("the production entry mounts and saves a vehicle through the device services", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await flushUpdates();

  for (const name of ["Continue", "Add vehicle"]) await pressControl(name);
  await fillFields({ Name: "Pickup", "Starting odometer": "12,345" });
  await pressControl("Save vehicle");

  expect(screen.getByText("12,345 mi · Petrol")).toBeOnTheScreen();
});
