import type { DispensedFuel } from "@/lib/fuel/fuelTypes";

import { type KeywordRules, matchKeywords } from "./keywords";

const FUEL_RULES: KeywordRules<DispensedFuel | "unsupported"> = [
  ["unsupported", /ad ?blue|^def$|exhaust fluid|hydrogen|wasserstoff/],
  ["lpg", /\b(lpg|gpl|glp)\b|autogas|propan|liquefied|flussiggas|пропан|^газ$/],
  ["cng", /\b(cng|gnv|gnc)\b|natural|erdgas|meth?an[eo]?\b|метан/],
  ["electric", /ele[ck]?t+ri|elektro|strom|^ev$|электр/],
  ["diesel", /diesel|gasoleo|gasoil|gasolio|gazole|motorin|napedowy|\b(b7|hvo)|дизел|^дт/],
  ["octane", /^octane$/],
  [
    "petrol",
    /petrol|gasolin|^gas\b|ben[sz][iy]n|essence|unleaded|et[h]?anol|\be(5|10|85)\b|бензин|^аи/,
  ],
];

/** Null for a name, such as "Premium", that does not identify the fuel. */
export function findFuelType(text: string): DispensedFuel | "unsupported" | null {
  return matchKeywords(FUEL_RULES, text);
}
