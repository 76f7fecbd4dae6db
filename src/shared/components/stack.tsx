import { styled, View } from "@tamagui/core";

export const Column = styled(View, { flexDirection: "column" });

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

/** Children at both ends of one line; they wrap when the line is too short. */
export const SpreadRow = styled(Row, {
  justifyContent: "space-between",
  flexWrap: "wrap",
  columnGap: "$3",
  rowGap: "$1",
});

export const Divider = styled(View, { height: 1, backgroundColor: "$border" });
