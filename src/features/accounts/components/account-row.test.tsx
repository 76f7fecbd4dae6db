import { buildCalculation } from "@test/household/calculations";
import { queryAccountRow, renderSaved } from "@test/storage/saved-accounts";
import { storeAccount, storeProfile } from "@test/stored-data";

it.each([
  ["the changed EMI from its first month", "2026-07", /₹44,960/],
  ["the first EMI until a rate change applies", "2026-08", /₹43,391/],
  ["the first EMI of a closed loan", "2000-04", /₹43,391/],
])("shows %s", async (_description, startMonth, expectedText) => {
  const rateChanges = [{ month: 6, rate: 9, mode: "CHANGE_EMI" }];
  await storeProfile();
  await storeAccount(buildCalculation("HOME_LOAN", { startMonth, rateChanges }), { name: "Flat" });

  await renderSaved();

  expect(queryAccountRow("Flat")).toHaveTextContent(expectedText);
});
