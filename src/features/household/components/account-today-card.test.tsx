import { screen } from "@testing-library/react-native";

import { buildCalculation } from "@test/household/calculations";
import { openAccount, renderSaved } from "@test/storage/saved-accounts";
import { storeAccount } from "@test/stored-data";
import { pressButton } from "@test/user-actions";

async function renderSavedResult(calculation, overrides) {
  await storeAccount(calculation, overrides);
  const user = await renderSaved();
  await openAccount(user, "Account");
  await pressButton(user, "Calculate");
  return user;
}

it.each([
  ["2024-07-09", "2 years 6 months left"],
  ["2021-04-01", "Matured on 1 Apr 2026"],
  ["2027-04-01", "Not started"],
])("describes a deposit from %s with “%s”", async (startDate, expectedText) => {
  await renderSavedResult(buildCalculation("NSC", { startDate }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("turns a plan into a running account", async () => {
  const user = await renderSavedResult(buildCalculation("NSC"), { isPlan: true });

  await pressButton(user, "I have this account now");

  expect(
    screen.getByRole("progressbar", { name: "Progress through the term" }),
  ).toHaveAccessibilityValue({ now: 15 });
});
