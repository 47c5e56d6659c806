import { screen } from "@testing-library/react-native";

import { dumpAppData } from "../backups";
import { createTestContext } from "../context";
import { addFillUps, addVehicle, createPickedPhoto } from "../records";
import { pressControl, renderApp } from "../renderApp";

test("acceptance check 11: a deleted vehicle comes back from a backup, with its entries and photos", async () => {
  const context = await createTestContext();
  const receipt = await createPickedPhoto(context);
  await addFillUps(context, await addVehicle(context), [
    { odometerKm: 10_000 },
    { odometerKm: 10_500, receipt },
  ]);
  const expectedData = await dumpAppData(context);
  await renderApp(context);

  for (const name of ["Settings", /^Backup/, "Back up now"]) await pressControl(name);
  await screen.findByText("Backup created");
  await context.filePicker.setNextFile(
    "backup.zip",
    await context.fileStore.readBytes(context.sharing.sharedFiles[0].uri),
  );
  for (const name of ["Back", "Back", /Blue Hatch/, "Edit vehicle", "Delete vehicle", "Delete"])
    await pressControl(name);
  for (const name of ["Restore a backup", "Choose backup file", "Replace everything"])
    await pressControl(name);

  expect(await screen.findByRole("button", { name: /Blue Hatch/ })).toHaveTextContent(/12.5/);
  expect(await dumpAppData(context)).toEqual(expectedData);
});
