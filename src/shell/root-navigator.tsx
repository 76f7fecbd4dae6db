import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";

import type { StackRoutes } from "@/core/navigation/routes";
import { HouseholdScreen } from "@/features/household";
import { TaxBreakdownScreen } from "@/features/income-tax";
import { GuideScreen } from "@/features/learn";
import { ProfilesScreen } from "@/features/profiles";
import { AboutScreen, AppearanceScreen, SchemeRatesScreen } from "@/features/settings";
import { useColors } from "@/shared/theme/use-colors";

import { CalculatorFormRoute, CalculatorResultRoute } from "./calculator-routes";
import { RootToastHost } from "./root-toast-host";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackRoutes>();

// A full-screen back gesture would compete with the sliders.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CalculatorForm" component={CalculatorFormRoute} />
          <Stack.Screen name="CalculatorResult" component={CalculatorResultRoute} />
          <Stack.Screen name="TaxBreakdown" component={TaxBreakdownScreen} />
          <Stack.Screen name="Household" component={HouseholdScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen name="SchemeRates" component={SchemeRatesScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <RootToastHost />
    </>
  );
}
