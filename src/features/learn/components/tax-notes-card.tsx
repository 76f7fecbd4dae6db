import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import type { Guide } from "../guides/guide";

export function TaxNotesCard({ taxNotes }: Pick<Guide, "taxNotes">): ReactElement {
  const { fy } = getDefaultTaxYear(useToday());
  return (
    <Card title="Tax rules" trailing={<Badge label={`FY ${fy}`} tone="accent" />}>
      {taxNotes.map((note) => (
        <Row key={note} alignItems="flex-start" gap="$2">
          <Text weight="bold" color="$accent" aria-hidden>
            •
          </Text>
          <Text flex={1}>{note}</Text>
        </Row>
      ))}
    </Card>
  );
}
