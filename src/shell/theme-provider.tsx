import { TamaguiProvider } from "@tamagui/core";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { useServices } from "@/core/services/services-context";
import { useSettingsStore } from "@/core/stores/settings-store";
import { Column } from "@/shared/components/stack";
import { darkColors, lightColors } from "@/shared/theme/colors";
import { MAX_APP_WIDTH } from "@/shared/theme/metrics";
import { tamaguiConfig } from "@/shared/theme/tamagui-config";

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemTheme } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((settings) => settings.appearance);
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  useEffect(() => {
    systemTheme.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [systemTheme, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync((isDark ? darkColors : lightColors).background);
  }, [isDark]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={isDark ? "dark" : "light"}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Column
        flex={1}
        width="100%"
        maxWidth={MAX_APP_WIDTH}
        alignSelf="center"
        backgroundColor="$background"
      >
        {children}
      </Column>
    </TamaguiProvider>
  );
}
