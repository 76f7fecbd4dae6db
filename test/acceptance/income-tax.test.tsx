import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";
import { pressButton, replaceText, selectOption } from "@test/user-actions";

async function renderTaxForm(fy) {
  const user = await renderApp(createFakeServices({ isOnline: false }));
  await pressButton(user, "Income tax");
  await selectOption(user, fy);
  return user;
}

/** `cells` are adjacent on screen: a row's name, then its values. */
function expectRow(...cells) {
  expect(screen.root).toHaveTextContent(cells.join(""), { exact: false });
}

it("acceptance 1: a monthly gross of 1,06,250 bears no tax in the new regime", async () => {
  const user = await renderTaxForm("2025-26");

  await replaceText(user, "Apr 2025", "1,06,250");
  await pressButton(user, "Copy to remaining months");
  await pressButton(user, "Calculate");

  expectRow("Taxable income", "₹12,00,000", "₹12,25,000");
  expectRow("Total tax", "₹0", "₹1,87,200");
});

it("acceptance 2: tax on a taxable 13 lakh stays within the income above 12 lakh", async () => {
  const user = await renderTaxForm("2025-26");

  await selectOption(user, "Whole year");
  await replaceText(user, "Yearly salary", "13,75,000");
  await pressButton(user, "Calculate");

  expectRow("Taxable income", "₹13,00,000");
  expectRow("Slab tax", "₹75,000");
  expectRow("Total tax", "₹78,000");
});

it("acceptance 3: Invest more shows the unused 80C cap and the old regime's saving", async () => {
  const user = await renderTaxForm("2024-25");

  await selectOption(user, "Whole year");
  await replaceText(user, "Yearly salary", "11,50,000");
  await pressButton(user, /^Old regime deductions/);
  await replaceText(user, "80C investments", "1,00,000");
  await pressButton(user, "Calculate");

  expectRow("Taxable income", "₹10,75,000", "₹10,00,000");
  expectRow("80C PPF, ELSS, EPF", "₹50,000 left");
  expectRow("Old regime tax saved if filled", "₹26,000");
});
