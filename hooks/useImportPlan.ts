import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { type ImportChoices, previewImport } from "@/commands/importPreview";
import { VEHICLE_MAKES } from "@/constants/vehicleMakes";
import type { ImportSource } from "@/lib/import/source";

import { useAppInstance } from "./useAppInstance";
import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";

/** A file that has been read and awaits the user's confirmation. */
export interface ImportDraft {
  /** Changes whenever `source` does, which is too large to be a query key. */
  id: string;
  fileName: string;
  source: ImportSource;
  choices: ImportChoices;
}

/** Plans again after a changed choice or a command. Meanwhile `isFetching` is set and the old plan stays. */
export function useImportPlan(
  { id, source, choices }: ImportDraft,
  { isPaused }: { isPaused: boolean },
) {
  const { services, database } = useAppInstance();
  const context = {
    ...services,
    ...useLocalization(),
    database,
    settings: useSettings(),
    vehicleMakes: VEHICLE_MAKES,
  };
  return useQuery({
    queryKey: ["importPlan", id, choices],
    queryFn: () => previewImport(context, source, choices),
    placeholderData: keepPreviousData,
    enabled: useIsFocused() && !isPaused,
    gcTime: 0,
    structuralSharing: false,
  });
}
