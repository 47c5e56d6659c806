import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { createTestContext } from "@/test/context";
import { readGarage } from "@/test/importCsv";
import { DRIVVO_FILE } from "@/test/importFiles";
import { fillFields, pressControl, renderApp } from "@/test/renderApp";

async function openFile(lines) {
  const context = await createTestContext();
  await context.filePicker.setNextFile("log.csv", lines.join("\n"));
  await renderApp(context);
  await pressControl("Import from another app");
  await pressControl("Choose a file");
  return context;
}

test("imports a spreadsheet with the user's columns, date order and vehicle name", async () => {
  const context = await openFile(["Date,Odometer,Pumped,Paid", "01/02/2026,1000,40,60"]);
  await pressControl(/^Fuel amount:/);
  await pressControl("Pumped");
  await pressControl("Use these columns");
  await pressControl("Month");
  await pressControl(/^Rename/);
  await fillFields({ Name: "Red Van" });
  await pressControl("Use this name");
  await pressControl("Import 1 record");

  expect(readGarage(context).fillUps).toMatchObject([{ date: "2026-01-02T12:00:00", amount: 40 }]);
  expect(await screen.findByRole("button", { name: /^Red Van/ })).toBeOnTheScreen();
});

test("keeps the preview after a failed write, so that it can be tried again", async () => {
  const context = await openFile(DRIVVO_FILE);
  context.database.run(
    sql`create trigger fail before insert on expenses begin select raise(abort, 'disk is full'); end`,
  );
  await pressControl("Import 6 records");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  context.database.run(sql`drop trigger fail`);
  await pressControl("Import 6 records");
  expect(readGarage(context).fillUps).toHaveLength(4);
});
