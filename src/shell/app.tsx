import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import type { Services } from "@/core/services/services";
import { ServicesContext } from "@/core/services/services-context";
import { DatePickerContext } from "@/shared/forms/date-picker-context";

import { ErrorBoundary } from "./error-boundary";
import { RootNavigator } from "./root-navigator";
import { StartupGate } from "./startup-gate";
import { ThemeProvider } from "./theme-provider";

void preventAutoHideAsync();

export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <DatePickerContext value={services}>
            <ThemeProvider>
              <StartupGate>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
            </ThemeProvider>
          </DatePickerContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
