import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useLaunch } from "./hooks/useLaunch";
import { ServicesContext } from "./hooks/useServices";
import { i18n } from "./locales/i18n";
import AppNavigator from "./navigation/AppNavigator";
import LaunchErrorScreen from "./screens/LaunchErrorScreen";
import type { Services } from "./services/services";
import AppThemeProvider from "./theme/AppThemeProvider";

type AppProps = { services: Services };

void SplashScreen.preventAutoHideAsync();

export default function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppThemeProvider>
                <LaunchBoundary />
              </AppThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the stores are read, because an earlier write can be lost. */
function LaunchBoundary() {
  const { status, retry } = useLaunch();

  useEffect(() => {
    if (status !== "loading") {
      SplashScreen.hide();
    }
  }, [status]);

  if (status === "loading") {
    return null;
  }
  if (status === "failed") {
    return <LaunchErrorScreen cause="storage" onRetry={retry} />;
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <LaunchErrorScreen cause="unexpected" onRetry={resetErrorBoundary} />
      )}
    >
      <AppNavigator />
    </ErrorBoundary>
  );
}
