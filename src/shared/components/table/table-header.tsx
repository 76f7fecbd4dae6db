import type { ReactElement } from "react";

import { RADIUS, SPACE } from "@/shared/theme/metrics";

import { Icon } from "../icon";
import { Row } from "../stack";
import { Text } from "../text";
import { TableCell } from "./table-cell";
import type { TableLayout } from "./table-layout";

const HEADER_CELL_STYLE = {
  gap: SPACE[1],
  borderTopLeftRadius: RADIUS.input,
  borderTopRightRadius: RADIUS.input,
};

export function TableHeader({ layout }: { readonly layout: TableLayout }): ReactElement {
  return (
    <Row alignItems="stretch">
      {layout.columns.map((title, columnIndex) => {
        const isHighlighted = columnIndex === layout.highlightedColumnIndex;
        return (
          <TableCell
            key={title}
            layout={layout}
            columnIndex={columnIndex}
            style={HEADER_CELL_STYLE}
          >
            {isHighlighted && <Icon name="check-circle" color="success" size={13} />}
            <Text
              variant="caption"
              weight="semibold"
              color={isHighlighted ? "$success" : "$textMuted"}
              textAlign={columnIndex === 0 ? "left" : "right"}
              flexShrink={1}
            >
              {title}
            </Text>
          </TableCell>
        );
      })}
    </Row>
  );
}
