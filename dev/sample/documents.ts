import type { CommandContext } from "@/commands/context";
import { saveDocument } from "@/commands/documents";
import { addDays, toLocalDate } from "@/lib/dates/localDate";
import type { PhotoInput } from "@/lib/photos/photoInput";

import { SAMPLE_VEHICLE_IDS } from "./garages";

const SAMPLE_DOCUMENTS = [
  {
    type: "license",
    vehicleId: null,
    name: null,
    number: "D 4821 0937 55",
    remainingDays: 1500,
    sides: ["FRONT", "BACK"],
  },
  {
    type: "insurance",
    vehicleId: SAMPLE_VEHICLE_IDS.car,
    name: null,
    number: "POL-77310-204",
    remainingDays: 25,
    sides: ["CERTIFICATE"],
  },
  {
    type: "permit",
    vehicleId: SAMPLE_VEHICLE_IDS.ev,
    name: "Parking permit",
    number: "ZONE C 1182",
    remainingDays: 200,
    sides: [],
  },
] as const;

/** Draws a specimen card on a browser canvas. */
async function drawSpecimen(
  { fileStore, generateId }: CommandContext,
  caption: string,
): Promise<PhotoInput> {
  const canvas = new OffscreenCanvas(950, 600);
  const drawing = canvas.getContext("2d");
  if (!drawing) throw new Error("OffscreenCanvas has no 2d context");
  drawing.fillStyle = "#E9EDF2";
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.fillStyle = "#C3CCD8";
  drawing.fillRect(60, 190, 260, 330);
  [480, 380, 440, 300].forEach((width, index) =>
    drawing.fillRect(380, 200 + index * 90, width, 36),
  );
  drawing.fillStyle = "#3B4859";
  drawing.font = "bold 52px sans-serif";
  drawing.fillText(`SPECIMEN · ${caption}`, 60, 115);

  const uri = fileStore.getCacheUri(`${generateId()}.jpg`);
  const blob = await canvas.convertToBlob({ type: "image/jpeg" });
  await fileStore.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
  return { kind: "picked", uri };
}

export async function insertSampleDocuments(context: CommandContext): Promise<void> {
  for (const { remainingDays, sides, ...document } of SAMPLE_DOCUMENTS) {
    const photos = await Promise.all(sides.map((side) => drawSpecimen(context, side)));
    await saveDocument(context, {
      ...document,
      photos,
      expiryDate: addDays(toLocalDate(context.clock.getNow()), remainingDays),
    });
  }
}
