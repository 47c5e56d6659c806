import { parseNumber } from "@/lib/input/parseNumber";

import type { Coordinates } from "./coordinates";

const DEGREES_PATTERN = /^([-−–+]?)\s*([^\s°a-z]+)(e[-+]?\d+)?\s*°?\s*([nsew]?)$/;
const MAX_DEGREES_LENGTH = 40;
/** In order of precedence, since a comma can also be the decimal separator. */
const PAIR_SEPARATORS = [";", /,\s/, /\s+(?![\snsew°])/i, ","];

function parseDegrees(text: string, positiveSuffix: string, negativeSuffix: string): number {
  if (text.length > MAX_DEGREES_LENGTH) return NaN;
  const [, sign, digits = "", exponent = "", suffix] =
    DEGREES_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (suffix && suffix !== positiveSuffix && suffix !== negativeSuffix) return NaN;
  const isNegative = (sign && sign !== "+") || suffix === negativeSuffix;
  return Number(`${parseNumber(digits) ?? NaN}${exponent}`) * (isNegative ? -1 : 1);
}

export function isValidPosition({ latitude, longitude }: Coordinates): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

/** Parses decimal degrees with either separator and a sign or hemisphere. Null when invalid. */
export function parseCoordinates(latitudeText: string, longitudeText: string): Coordinates | null {
  const position = {
    latitude: parseDegrees(latitudeText, "n", "s"),
    longitude: parseDegrees(longitudeText, "e", "w"),
  };
  return isValidPosition(position) ? position : null;
}

/** Parses a latitude and a longitude in one text, as maps apps copy them. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const [latitudeText = "", longitudeText = ""] =
    PAIR_SEPARATORS.map((separator) => text.trim().split(separator)).find(
      (parts) => parts.length === 2,
    ) ?? [];
  return parseCoordinates(latitudeText, longitudeText);
}

/** Five decimals resolve about a metre. */
export function formatCoordinates({ latitude, longitude }: Coordinates, decimals = 5): string {
  return `${latitude.toFixed(decimals)}, ${longitude.toFixed(decimals)}`;
}
