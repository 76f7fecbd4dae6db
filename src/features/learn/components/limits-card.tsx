import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useLayout } from "@/shared/theme/use-layout";

import type { Guide } from "../guides/guide";

export function LimitsCard({ limits }: Pick<Guide, "limits">): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Card title="Limits to know">
      <Row flexWrap="wrap" alignItems="flex-start" gap="$4">
        {Object.entries(limits).map(([label, value]) => (
          <Column key={label} flexGrow={1} width={isLargeText ? "100%" : "40%"} gap="$half">
            <Text variant="small" color="$textMuted">
              {label}
            </Text>
            <Text weight="semibold">{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
