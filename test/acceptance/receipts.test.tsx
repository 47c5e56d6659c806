import { act, screen } from "@testing-library/react-native";

import { fuelEntries } from "@/db/schema/fuel";

import { createTestContext } from "../context";
import { createFakeReceiptReader } from "../fakes/fakeReceiptReader";
import { addVehicle, createPickedPhoto } from "../records";
import { fillFields, flushUpdates, pressControl, renderApp } from "../renderApp";

const RECEIPT_ROWS = [
  "CITY FUEL",
  "06/01/2027      17:25",
  "Unleaded      40.00 L",
  "TOTAL           52.00",
  "VAT 23%          9.72",
  "CASH            60.00",
  "CHANGE           8.00",
];

const waitForever = () => new Promise(() => {});

async function openFuelForm(getRows = async () => RECEIPT_ROWS) {
  const context = {
    ...(await createTestContext()),
    receiptReader: createFakeReceiptReader(getRows),
  };
  await addVehicle(context);
  await renderApp(context);
  await pressControl(/Blue Hatch/);
  await pressControl("Add fill-up");
  return context;
}

async function openCamera() {
  await pressControl(/Scan receipt/);
  await pressControl("Take a photo");
}

async function scanReceipt() {
  await openCamera();
  await pressControl("Read receipt");
}

async function saveEntry({ database }) {
  await fillFields({ Odometer: "10500" });
  await pressControl("Save fill-up");
  return database.select().from(fuelEntries).get();
}

async function restartApp(context) {
  screen.unmount();
  await renderApp(context);
  await flushUpdates();
}

test("acceptance check 6: a scan fills in and marks the total, amount and date", async () => {
  await openFuelForm();

  await scanReceipt();

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("52.00");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("40");
  expect(screen.getByText("Total · scanned", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText("Amount · scanned", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText("6 Jan, 17:25 · scanned")).toBeOnTheScreen();
});

test("a confirmed scan is saved with its photo", async () => {
  const context = await openFuelForm();
  await scanReceipt();

  await pressControl("Confirm");

  expect(await saveEntry(context)).toMatchObject({
    date: "2027-01-06T17:25:00",
    amount: 40,
    unitPrice: 1.3,
    totalMilli: 52_000,
    receiptPath: expect.stringMatching(/^photos\//),
    ocrConfirmed: true,
  });
});

test("an unchecked scan is saved as unconfirmed", async () => {
  const context = await openFuelForm();

  await scanReceipt();

  expect(await saveEntry(context)).toMatchObject({ amount: 40, ocrConfirmed: false });
});

test("editing a field removes only its mark", async () => {
  await openFuelForm();
  await scanReceipt();

  await fillFields({ Amount: "41" });

  expect(screen.queryByText("Amount · scanned", { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText("2 fields scanned")).toBeOnTheScreen();
});

test.each([
  ["Amount", "38", "Keep mine", "38"],
  ["Amount", "38", "Use the receipt", "40"],
  ["Price", "1.5", "Keep mine", "1.5"],
])("with %s typed as %s, %s leaves %s", async (label, typedText, choice, expectedText) => {
  await openFuelForm();
  await fillFields({ [label]: typedText });
  await scanReceipt();

  await pressControl(choice);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
});

test.each([
  ["an empty result", async () => []],
  ["a recognition failure", () => Promise.reject(new Error("Cannot decode the image"))],
  ["a timeout", waitForever],
])("%s is reported and keeps the photo", async (_name, getRows) => {
  await openFuelForm(getRows);

  await scanReceipt();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText("Couldn't read receipt")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "View photo 1" })).toBeOnTheScreen();
});

test("a cancelled scan discards what it had read", async () => {
  await openFuelForm(jest.fn(waitForever).mockResolvedValueOnce(RECEIPT_ROWS));
  await scanReceipt();

  await pressControl("Cancel the scan");

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("");
});

test("the draft and its photo return after the app is killed behind the camera", async () => {
  const context = await openFuelForm();
  const { uri } = await createPickedPhoto(context);
  Object.assign(context.photoPicker, {
    pickPhoto: waitForever,
    takePendingPhotoUri: async () => uri,
  });
  await fillFields({ Odometer: "10500" });
  await openCamera();

  await restartApp(context);

  expect(await screen.findByLabelText("Odometer")).toHaveDisplayValue("10500");
  expect(screen.getByRole("button", { name: "View photo 1" })).toBeOnTheScreen();
});

test("a service and its invoice return too", async () => {
  const context = await openFuelForm();
  const { uri } = await createPickedPhoto(context);
  Object.assign(context.photoPicker, {
    pickPhoto: waitForever,
    takePendingPhotoUri: async () => uri,
  });
  for (const name of ["Close", "Service", "Log service", "Add a part"]) await pressControl(name);
  await fillFields({ "Part 1": "Oil filter" });
  for (const name of ["Add a photo", "Take a photo"]) await pressControl(name);

  await restartApp(context);

  expect(await screen.findByLabelText("Part 1")).toHaveDisplayValue("Oil filter");
  expect(screen.getByRole("button", { name: "View photo 1" })).toBeOnTheScreen();
});

test("closing a restored draft asks before discarding it", async () => {
  const context = await openFuelForm();
  context.photoPicker.pickPhoto = waitForever;
  await fillFields({ Odometer: "10500" });
  await openCamera();
  await restartApp(context);

  await pressControl("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("no draft remains once the camera has returned", async () => {
  const context = await openFuelForm();
  await openCamera();

  await restartApp(context);

  expect(screen.queryByText("Your entry is back")).toBeNull();
});
