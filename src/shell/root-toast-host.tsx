import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTopFooterHeight } from "@/shared/components/footer-height-store";
import { ToastHost } from "@/shared/components/toast-host";
import { useKeyboardVisibility } from "@/shared/forms/use-keyboard-visibility";
import { SPACE } from "@/shared/theme/metrics";
import { useTabBarInsets } from "@/shared/theme/use-tab-bar-insets";

/** Toasts sit above the tab bar or footer, and at the top while the keyboard would cover them. */
export function RootToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentBottom } = useTabBarInsets();
  const footerHeight = useTopFooterHeight();
  return useKeyboardVisibility() ? (
    <ToastHost top={insets.top + SPACE[2]} />
  ) : (
    <ToastHost bottom={Math.max(contentBottom, footerHeight + SPACE[3])} />
  );
}
