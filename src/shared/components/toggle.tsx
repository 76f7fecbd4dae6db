import type { ReactElement } from "react";

import { Column, Row } from "./stack";
import { Touchable } from "./touchable";

interface ToggleProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly isDisabled?: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <Row
        width={46}
        padding={3}
        justifyContent={isOn ? "flex-end" : "flex-start"}
        borderRadius="$pill"
        backgroundColor={isOn ? "$primary" : "$border"}
        opacity={isDisabled ? 0.45 : 1}
      >
        <Column
          width={22}
          height={22}
          borderRadius="$pill"
          backgroundColor={isOn ? "$onPrimary" : "$onHero"}
        />
      </Row>
    </Touchable>
  );
}
