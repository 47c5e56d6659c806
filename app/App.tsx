import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FONT_ASSETS } from "@/constants/fonts";
import { AppInstanceContext } from "@/hooks/useAppInstance";
import { createI18n } from "@/locales";
import { type AppInstance, startAppInstance } from "@/store/appInstance";

import { RecoveryScreen } from "./RecoveryScreen";
import { RunningApp } from "./RunningApp";

void SplashScreen.preventAutoHideAsync();

type AppProps = Pick<AppInstance, "services" | "nativeViews">;

/** Opens the database and loads the settings and fonts behind the splash screen. */
function Startup({ services, nativeViews }: AppProps) {
  const { showBoundary } = useErrorBoundary();
  const [instance, setInstance] = useState<AppInstance | null>(null);

  useEffect(() => {
    loadAsync(FONT_ASSETS)
      .then(() => startAppInstance(services, nativeViews))
      .then(setInstance, showBoundary)
      .finally(SplashScreen.hide);
  }, [nativeViews, services, showBoundary]);

  return (
    instance && (
      <AppInstanceContext value={instance}>
        <RunningApp />
      </AppInstanceContext>
    )
  );
}

export function App(props: AppProps) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={(error) => props.services.logError(error)}
            >
              <Startup {...props} />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
