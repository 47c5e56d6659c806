import { ALL_TIME } from "@/lib/dates/period";
import { createTestContext } from "@/test/context";
import { addDocument, addFillUp, addService, addVehicle } from "@/test/records";
import { readSharedText } from "@/test/sharedFiles";

import { shareReport } from "./reports";

const MARKUP = '<b>&"x"';

async function createReport(type, options) {
  const context = await createTestContext(options);
  const vehicleId = await addVehicle(context, { name: MARKUP, plate: MARKUP });
  await addFillUp(context, vehicleId, { odometerKm: 10_000, stationName: MARKUP });
  await addService(context, vehicleId, {
    types: [MARKUP],
    workshop: MARKUP,
    notes: MARKUP,
    parts: [{ name: "Oil filter", costMilli: 9000 }],
  });
  await addDocument(context, { vehicleId, number: "POL-77310", expiryDate: "2027-06-30" });
  await shareReport(context, type, { vehicleId, period: ALL_TIME });
  return { markup: await readSharedText(context), uri: context.sharing.sharedFiles[0].uri };
}

test.each(["expense", "health"])("the %s report escapes the user's text", async (type) => {
  const { markup } = await createReport(type);
  expect(markup).not.toContain(MARKUP);
  expect(markup).toContain("&#60;b&#62;&#38;&#34;x&#34;");
});

test("the health report gives a document's expiry but not its number", async () => {
  const { markup } = await createReport("health");
  expect(markup).toContain("30 Jun 2027");
  expect(markup).not.toContain("77310");
});

test("the health report lists the parts of a service", async () => {
  expect((await createReport("health")).markup).toContain("Oil filter (€9.00)");
});

test("the file name has the report, the vehicle and the period, without special characters", async () => {
  expect((await createReport("expense")).uri).toMatch(/\/Brim-Expense-report-b-x-All-time\.pdf$/);
});

test.each([
  ["en-US", "612pt 792pt"],
  ["de-DE", "595pt 842pt"],
])("the page size in %s is %s", async (languageTag, expected) => {
  expect((await createReport("expense", { languageTag })).markup).toContain(`size: ${expected}`);
});
