import type { ReactElement, ReactNode } from "react";

import { Text } from "@/shared/components/text";

export function Footnote({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="$textMuted">
      {children}
    </Text>
  );
}
