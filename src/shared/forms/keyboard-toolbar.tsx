import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { LinkButton } from "@/shared/components/link-button";
import { Row } from "@/shared/components/stack";
import { GUTTER } from "@/shared/theme/metrics";

import { useFieldRegistry } from "./field-registry";

/** Next and Done above the keyboard. The iOS number pad has no key for either. */
export function KeyboardToolbar(): ReactElement {
  const { focusNextField } = useFieldRegistry();
  return (
    <Row
      justifyContent="flex-end"
      gap="$6"
      paddingHorizontal={GUTTER}
      paddingVertical={10}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$field"
    >
      <LinkButton label="Next" onPress={() => void focusNextField()} />
      <LinkButton label="Done" onPress={() => Keyboard.dismiss()} />
    </Row>
  );
}
