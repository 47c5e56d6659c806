import { createContext } from "react";

import type { Localization } from "@/lib/format/localization";

import { useRequiredContext } from "./useRequiredContext";

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, "LocalizationContext");
}
