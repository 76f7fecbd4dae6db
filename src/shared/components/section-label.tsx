import type { ReactElement } from "react";

import { Text } from "./text";

export function SectionLabel({ children }: { readonly children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="$textMuted"
      role="heading"
      aria-level={2}
      textTransform="uppercase"
      letterSpacing={0.6}
      paddingHorizontal="$1"
      paddingTop="$2"
    >
      {children}
    </Text>
  );
}
