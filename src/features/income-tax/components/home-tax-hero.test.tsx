import { screen } from "@testing-library/react-native";

import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton, replaceText } from "@test/user-actions";

async function renderHome(accountOverrides) {
  const input = buildTaxInput({ fy: "2026-27", monthlySalary: buildMonthlySalary({ 8: 150_000 }) });
  await storeProfile();
  await storeAccount({ type: "INCOME_TAX", input }, accountOverrides);
  return renderApp();
}

it("shows the saved tax of the running year", async () => {
  await renderHome();

  expect(screen.getByText("₹1,50,800")).toBeOnTheScreen();
});

it("invites a first calculation when only a plan is saved", async () => {
  await renderHome({ isPlan: true });

  expect(screen.getByRole("button", { name: "Find my tax" })).toBeOnTheScreen();
});

it("counts this month once its salary is saved", async () => {
  const user = await renderHome();

  await pressButton(user, "Add January");
  await replaceText(user, "Jan 2027", "160000");
  await pressButton(user, "Save");
  await pressButton(user, "Back");

  expect(screen.getByText("10 of 12 months entered")).toBeOnTheScreen();
});
