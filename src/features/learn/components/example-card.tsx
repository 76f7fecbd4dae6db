import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { FittedText } from "@/shared/components/fitted-text";
import { Notice } from "@/shared/components/notice";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { describePresetRate } from "@/shared/format/preset-rate";
import { CARD_PADDING } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { ValueRows } from "./value-rows";
import type { WorkedExample } from "../guides/guide";

export function ExampleCard({
  scenario,
  rows,
  result,
  conclusion,
  preset,
}: WorkedExample): ReactElement {
  const resultWidth = useLayout().cardContentWidth - 2 * CARD_PADDING;
  return (
    <Card title="A worked example">
      <Text>{scenario}</Text>
      <ValueRows rows={rows} />
      <Column gap="$half" padding={CARD_PADDING} borderRadius="$input" backgroundColor="$hero">
        <Text variant="small" color="$onHeroMuted">
          {result.label}
        </Text>
        <FittedText size="title" color="onHero" maxWidth={resultWidth}>
          {result.value}
        </FittedText>
      </Column>
      {conclusion !== undefined && (
        <Notice tone="success" icon="lightbulb-on-outline">
          {conclusion}
        </Notice>
      )}
      {preset && (
        <Text variant="caption" color="$textMuted">
          {describePresetRate(preset)}
        </Text>
      )}
    </Card>
  );
}
