import { act, renderHook } from "@testing-library/react-native";

import { listUncachedAccounts } from "@/domain/household/holdings";
import { buildAccount } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { useHoldings } from "./use-holdings";

const TODAY = "2027-01-09";

function buildAccounts(accountCount) {
  return Array.from({ length: accountCount }, () => buildAccount(buildCalculation("FD")));
}

function renderHoldings(initialAccounts, options) {
  return renderHook((accounts) => useHoldings(accounts, TODAY, options), {
    initialProps: initialAccounts,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

it("returns a few holdings in the first render", () => {
  expect(renderHoldings(buildAccounts(3)).result.current).toHaveLength(3);
});

it("builds no ledger in a render when maxRenderCount is 0", () => {
  const accounts = buildAccounts(3);

  renderHoldings(accounts, { maxRenderCount: 0 });

  expect(listUncachedAccounts(accounts, TODAY)).toHaveLength(3);
});

it("builds 50 ledgers in each timer callback", () => {
  const accounts = buildAccounts(120);
  renderHoldings(accounts);

  act(() => jest.runOnlyPendingTimers());

  expect(listUncachedAccounts(accounts, TODAY)).toHaveLength(70);
});

it("returns every holding after the last batch", () => {
  const { result } = renderHoldings(buildAccounts(120));

  act(() => jest.runAllTimers());

  expect(result.current).toHaveLength(120);
});

it("never returns the holdings of earlier accounts", () => {
  const { result, rerender } = renderHoldings(buildAccounts(60));
  act(() => jest.runAllTimers());

  rerender(buildAccounts(70));

  expect(result.current).toBeNull();
});
