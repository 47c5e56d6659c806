import {
  type AmountUnit,
  type DistanceUnit,
  VOLUME_UNITS,
  type VolumeUnit,
} from "@/lib/units/units";

import { type KeywordRules, matchKeywords } from "./keywords";

/** A unit of fuel as a file states it. "gal" is a gallon of unknown size. */
export type QuantityUnit = VolumeUnit | AmountUnit | "gal";

const DISTANCE_RULES: KeywordRules<DistanceUnit> = [
  ["km", /(\b|\d)kms?\b|kilomet|^kmstand|км/],
  ["mi", /(\b|\d)(mi|miles?|mpg|meilen|millas|milhas)\b|мил[иья]/],
];

const QUANTITY_RULES: KeywordRules<QuantityUnit> = [
  ["kWh", /kwh|квт/],
  ["kg", /\bkgs?\b|kilogram|кг/],
  ["m3", /\bm3\b|м3/],
  ["ukGal", /\b(uk|imp|imperial) ?gal|\bgal(lons?)? (uk|imp)/],
  ["usGal", /\bu ?s ?gal|\bgal(lons?)? us\b/],
  ["gal", /\bgals?\b|gallon|\bgalon/],
  ["L", /\b(l|lts?|ltrs?)\b|lit(er|re|ro|ri|ry)|литр|(^| )л( |$)/],
];

export function findDistanceUnit(text: string): DistanceUnit | null {
  return matchKeywords(DISTANCE_RULES, text);
}

export function findQuantityUnit(text: string): QuantityUnit | null {
  return matchKeywords(QUANTITY_RULES, text);
}

export function isVolumeUnit(unit: QuantityUnit | null): unit is VolumeUnit {
  return VOLUME_UNITS.some((volumeUnit) => volumeUnit === unit);
}

/** The text after the number in `cell`: "gal" of "10.5 gal". */
export function getUnitSuffix(cell: string): string {
  return cell.replace(/^[\d\s.,']+/, "");
}
