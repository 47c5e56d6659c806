import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ThemeProvider } from "@/components/ui/global/ThemeProvider";
import { ToastHost } from "@/components/ui/global/ToastHost";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useIntercomAnnouncements } from "@/hooks/useIntercomAnnouncements";
import { LocalizationContext } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { createLocalization } from "@/lib/format/localization";

import { AppNavigation } from "./navigation/AppNavigation";

/** The app after start-up, with the providers that depend on its settings. */
export function RunningApp() {
  const { services, queryClient } = useAppInstance();
  const { appearance, distanceUnit, volumeUnit, efficiencyFormat, currency } = useSettings();
  const { t: translate } = useTranslation();
  const localization = useMemo(
    () =>
      createLocalization(
        services.locale,
        { distanceUnit, volumeUnit, efficiencyFormat, currency },
        translate,
      ),
    [services.locale, distanceUnit, volumeUnit, efficiencyFormat, currency, translate],
  );
  useIntercomAnnouncements();

  return (
    <QueryClientProvider client={queryClient}>
      <LocalizationContext value={localization}>
        <ThemeProvider appearance={appearance}>
          <AppNavigation />
          <ToastHost />
        </ThemeProvider>
      </LocalizationContext>
    </QueryClientProvider>
  );
}
