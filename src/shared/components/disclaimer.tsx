import type { ReactElement } from "react";

import { Text } from "./text";

export const DISCLAIMER =
  "Results are estimates and are not guaranteed to be accurate. Please take professional advice.";

export function Disclaimer(): ReactElement {
  return (
    <Text
      variant="caption"
      color="$textMuted"
      textAlign="center"
      paddingHorizontal="$4"
      paddingVertical="$2"
    >
      {DISCLAIMER}
    </Text>
  );
}
