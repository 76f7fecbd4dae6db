import { screen } from "@testing-library/react-native";

import { renderCalculator } from "@test/render-app";
import { pressButton, replaceText, saveAsAccount, selectOption } from "@test/user-actions";

it("applies the post office preset when the provider changes", async () => {
  const user = await renderCalculator("Fixed deposit");

  await selectOption(user, "Post office");

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("7.5");
  expect(screen.getByText("₹7,714")).toBeOnTheScreen();
});

it("applies the preset of a time deposit's term", async () => {
  const user = await renderCalculator("Fixed deposit");
  await selectOption(user, "Post office");

  await selectOption(user, "1 year");

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("6.9");
});

it("keeps a typed rate, also after it has matched a preset", async () => {
  const user = await renderCalculator("Fixed deposit");
  await replaceText(user, "Interest rate", "7.5");

  await selectOption(user, "Post office");
  await selectOption(user, "1 year");

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("7.5");
});

it("keeps a saved account's rate when the provider changes", async () => {
  const user = await renderCalculator("Fixed deposit");
  await pressButton(user, "Calculate");
  await saveAsAccount(user, "SBI FD");
  await pressButton(user, "Back");

  await selectOption(user, "Post office");

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("6.25");
});

it("shows payouts instead of growth for a payout FD", async () => {
  const user = await renderCalculator("Fixed deposit");
  await pressButton(user, /^Payout and tax-saver/);
  await selectOption(user, "Quarterly");

  await pressButton(user, "Calculate");

  expect(screen.getByText("First: ₹1,563 on 9 Apr 2027")).toBeOnTheScreen();
  expect(screen.queryByText("Balance")).not.toBeOnTheScreen();
});
