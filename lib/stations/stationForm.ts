import { z } from "zod";

import { DISPENSED_FUELS } from "@/lib/fuel/fuelTypes";
import { parseCoordinatePair } from "@/lib/geo/coordinateText";
import { createFieldSchemas } from "@/lib/input/fieldSchemas";
import type { Translate } from "@/locales";

import { MAX_ADDRESS_LENGTH } from "./station";

export function createStationFormSchema(translate: Translate) {
  const { createRequiredText, createOptionalText } = createFieldSchemas(translate);
  const positionSchema = z.object(
    { latitude: z.number(), longitude: z.number() },
    translate("stations.form.coordinatesInvalid"),
  );
  return z
    .object({
      name: createRequiredText(translate("stations.form.nameRequired")),
      kinds: z.array(z.enum(DISPENSED_FUELS)),
      address: createOptionalText(MAX_ADDRESS_LENGTH),
      coordinates: createRequiredText(translate("stations.form.coordinatesRequired"))
        .transform(parseCoordinatePair)
        .pipe(positionSchema),
    })
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));
}
