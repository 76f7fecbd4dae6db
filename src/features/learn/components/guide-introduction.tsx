import type { ReactElement } from "react";

import type { CalculatorType } from "@/domain/calculator-type";
import { CalculatorTile } from "@/shared/catalogue/calculator-tile";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useLayout } from "@/shared/theme/use-layout";

import type { Guide } from "../guides/guide";

interface GuideIntroductionProps {
  readonly type: CalculatorType;
  readonly guide: Guide;
}

export function GuideIntroduction({ type, guide }: GuideIntroductionProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Column gap="$3" paddingHorizontal="$1" paddingBottom="$2">
      <Row gap="$3">
        {!isLargeText && <CalculatorTile type={type} size={48} />}
        <Text variant="figure" role="heading" aria-level={2} flex={1}>
          {guide.title}
        </Text>
      </Row>
      <Text fontSize="$heading" lineHeight="$subtitle">
        {guide.introduction}
      </Text>
    </Column>
  );
}
