import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { pressButton, replaceText, selectOption } from "@test/user-actions";

async function renderHraForm(city) {
  const user = await renderApp();
  await pressButton(user, "HRA");
  await selectOption(user, city);
  return user;
}

async function enterMonthlyAmounts(user, { basicPlusDa, hra, rent }) {
  await replaceText(user, "Monthly basic + DA", basicPlusDa);
  await replaceText(user, "Monthly HRA", hra);
  await replaceText(user, "Monthly rent", rent);
}

it("calculates each period on its own", async () => {
  const user = await renderHraForm("Mumbai");
  await enterMonthlyAmounts(user, { basicPlusDa: "20000", hra: "4000", rent: "10000" });
  await replaceText(user, "Months rented", "4");

  await pressButton(user, "Add a raise or a move");
  await enterMonthlyAmounts(user, { basicPlusDa: "50000", hra: "10000", rent: "10000" });

  expect(screen.getByText("₹56,000")).toBeOnTheScreen();
});

it.each([
  ["2025-26", "₹2,40,000"],
  ["2026-27", "₹3,00,000"],
])("applies the city list of %s to Bengaluru", async (fy, expectedExemption) => {
  const user = await renderHraForm("Bengaluru");
  await enterMonthlyAmounts(user, { basicPlusDa: "50000", hra: "25000", rent: "35000" });

  await selectOption(user, new RegExp(fy));

  expect(screen.getByText(expectedExemption)).toBeOnTheScreen();
});
