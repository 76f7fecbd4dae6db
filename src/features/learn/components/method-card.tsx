import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useLayout } from "@/shared/theme/use-layout";

import type { Guide } from "../guides/guide";

const STEP_MARKER_SIZE = 22;

export function MethodCard({ steps, formula }: Pick<Guide, "steps" | "formula">): ReactElement {
  const markerSize = STEP_MARKER_SIZE * useLayout().fontScale;
  return (
    <Card title="How it is calculated">
      {steps.map((step, index) => (
        <Row key={step} alignItems="flex-start" gap="$3">
          <Row
            width={markerSize}
            height={markerSize}
            justifyContent="center"
            borderRadius="$pill"
            backgroundColor="$primarySubtle"
          >
            <Text variant="caption" weight="bold" color="$primary">
              {index + 1}
            </Text>
          </Row>
          <Text flex={1}>{step}</Text>
        </Row>
      ))}
      {formula !== undefined && (
        <Column padding="$3" borderRadius="$input" backgroundColor="$primarySubtle">
          <Text variant="small" weight="semibold" color="$primary" textAlign="center">
            {formula}
          </Text>
        </Column>
      )}
    </Card>
  );
}
