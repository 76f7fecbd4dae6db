import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { SPACE } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

import type { TableLayout } from "./table-layout";

/** A comparison has long row names, which take most of the free width. */
const NAME_COLUMN_GROWTH = 4;

interface TableCellProps {
  readonly layout: TableLayout;
  readonly columnIndex: number;
  readonly style?: ViewStyle;
  readonly children: ReactNode;
}

export function TableCell({ layout, columnIndex, style, children }: TableCellProps): ReactElement {
  const colors = useColors();
  const { minColumnWidths, highlightedColumnIndex } = layout;
  const cellStyle: ViewStyle = {
    flexGrow: columnIndex === 0 && highlightedColumnIndex !== undefined ? NAME_COLUMN_GROWTH : 1,
    // Not flexBasis: React Native keeps its first value after a change.
    width: minColumnWidths[columnIndex],
    flexDirection: "row",
    alignItems: "center",
    justifyContent: columnIndex === 0 ? "flex-start" : "flex-end",
    paddingVertical: SPACE[2],
    paddingRight: highlightedColumnIndex === undefined ? 0 : SPACE[2],
    backgroundColor: columnIndex === highlightedColumnIndex ? colors.successSubtle : undefined,
  };
  return <View style={[cellStyle, style]}>{children}</View>;
}
