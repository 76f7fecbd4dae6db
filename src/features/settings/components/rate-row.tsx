import type { ReactElement } from "react";

import type { PresetRate } from "@/domain/rates/preset-rate";
import { Icon } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list-row";
import { Row } from "@/shared/components/stack";
import { TABULAR_FIGURES, Text } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatPercent } from "@/shared/format/numbers";

const SOURCE_LABELS: Record<PresetRate["source"], string> = {
  NOTIFIED: "As of",
  ASSUMPTION: "Assumed as of",
  USER: "Your rate as of",
};

interface RateRowProps {
  readonly name: string;
  readonly presetRate: PresetRate;
  readonly onPress: () => void;
}

export function RateRow({ name, presetRate, onPress }: RateRowProps): ReactElement {
  const { rate, source, asOf, mayHaveChanged } = presetRate;
  const asOfLabel = `${SOURCE_LABELS[source]} ${formatDate(asOf)}`;
  return (
    <ListRow
      title={name}
      subtitle={mayHaveChanged ? `${asOfLabel}, may have changed` : asOfLabel}
      trailing={
        <Row gap="$1">
          <Text
            weight="semibold"
            color={source === "USER" ? "$primary" : "$text"}
            style={TABULAR_FIGURES}
          >
            {formatPercent(rate)}
          </Text>
          <Icon name="chevron-right" size={22} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
