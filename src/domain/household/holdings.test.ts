import { createEmptyTaxInput } from "@/domain/income-tax/tax-input";
import { buildAccount } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { listHoldings, listUncachedAccounts } from "./holdings";

const TODAY = "2027-01-09";

it("excludes plans", () => {
  expect(listHoldings([buildAccount(buildCalculation("FD"), { isPlan: true })], TODAY)).toEqual([]);
});

it("excludes accounts without a ledger", () => {
  const account = buildAccount({
    type: "INCOME_TAX",
    input: createEmptyTaxInput("2026-27", "<60"),
  });

  expect(listHoldings([account], TODAY)).toEqual([]);
});

it("invalidates only the cache entry of an edited account", () => {
  const [fd, nsc] = ["FD", "NSC"].map((type) => buildAccount(buildCalculation(type)));
  listHoldings([fd, nsc], TODAY);
  const editedFd = { ...fd, name: "Renamed" };

  expect(listUncachedAccounts([editedFd, nsc], TODAY)).toEqual([editedFd]);
});

it("rebuilds a snapshot on another date", () => {
  const accounts = [buildAccount(buildCalculation("FD"))];
  listHoldings(accounts, TODAY);

  expect(listHoldings(accounts, "2027-03-15")[0].snapshot.status).toBe("ENDED");
});
