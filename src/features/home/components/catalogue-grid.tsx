import { memo, type ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { SPACE } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { CATALOGUE_SECTIONS } from "../catalogue-entries";
import { useEntryOpener } from "../hooks/use-entry-opener";

export const CatalogueGrid = memo(function CatalogueGrid(): ReactElement[] {
  const openEntry = useEntryOpener();
  const { isLargeText } = useLayout();
  const width = isLargeText ? "50%" : "25%";

  return CATALOGUE_SECTIONS.map(({ title, entries }) => (
    <Card key={title} title={title}>
      <Row flexWrap="wrap" alignItems="flex-start" rowGap="$3" marginHorizontal={-SPACE[2]}>
        {entries.map((entry) => (
          <Touchable
            key={entry.target}
            aria-label={entry.name}
            onPress={() => openEntry(entry)}
            style={{ width, alignItems: "center", gap: 6 }}
          >
            <IconTile icon={entry.icon} tone={entry.tone} size={48} />
            <Text variant="caption" weight="medium" textAlign="center">
              {entry.shortName}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  ));
});
