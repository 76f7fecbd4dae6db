import { listVisibleIndexes } from "./visible-rows";

const ROWS = [60, 50, 40, 30, 20, 10].map((month) => ({ month }));
const STATE = { rows: ROWS, errors: [], recentIndex: null };

it("lists the first rowLimit rows in month order", () => {
  expect(listVisibleIndexes(STATE, 2)).toEqual([5, 4]);
});

it("includes the recent row beyond rowLimit", () => {
  expect(listVisibleIndexes({ ...STATE, recentIndex: 0 }, 2)).toEqual([5, 4, 0]);
});

it("includes at most three rows with errors beyond rowLimit", () => {
  const errors = ROWS.map(() => "Impossible");

  expect(listVisibleIndexes({ ...STATE, errors }, 1)).toEqual([5, 4, 3, 2]);
});
