import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import type { TabRoutes } from "@/core/navigation/routes";
import { SavedScreen } from "@/features/accounts";
import { DeadlinesScreen, ReminderEffects } from "@/features/deadlines";
import { HomeScreen } from "@/features/home";
import { LearnScreen } from "@/features/learn";
import { MoreScreen } from "@/features/settings";

import { TabBar } from "./tab-bar";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Saved" component={SavedScreen} />
        <Tabs.Screen name="Deadlines" component={DeadlinesScreen} />
        <Tabs.Screen name="Learn" component={LearnScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
      <ReminderEffects />
    </>
  );
}
