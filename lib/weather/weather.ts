import { z } from "zod";

export const weatherSchema = z.object({
  condition: z.enum(["rain", "heat", "frost", "wind", "fair"]),
  temperatureC: z.number(),
  /** The LocalDate for which it was requested. */
  date: z.iso.date(),
});

export type Weather = z.infer<typeof weatherSchema>;
