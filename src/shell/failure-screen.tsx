import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/shared/components/empty-state";

/** Fills the window when the app cannot show its screens. */
export function FailureScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
