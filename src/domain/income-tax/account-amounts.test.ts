import { getTypedAmount, mergeAccountAmount } from "./account-amounts";

it("replaces a typed amount under REPLACE", () => {
  expect(mergeAccountAmount({ current: 24_000, applied: 0, offered: 100_000 }, "REPLACE")).toBe(
    100_000,
  );
});

it("keeps a typed amount under ADD", () => {
  expect(mergeAccountAmount({ current: 24_000, applied: 0, offered: 100_000 }, "ADD")).toBe(
    124_000,
  );
});

it("does not count an applied amount twice under ADD", () => {
  expect(mergeAccountAmount({ current: 124_000, applied: 100_000, offered: 110_000 }, "ADD")).toBe(
    134_000,
  );
});

it("keeps only the typed amount once the accounts offer nothing", () => {
  expect(mergeAccountAmount({ current: 124_000, applied: 100_000, offered: 0 }, "REPLACE")).toBe(
    24_000,
  );
});

it("treats an amount lowered below the applied one as typed", () => {
  expect(getTypedAmount({ current: 99_000, applied: 99_511, offered: 99_511 })).toBe(99_000);
});
