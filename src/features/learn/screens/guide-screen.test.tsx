import { screen } from "@testing-library/react-native";

import { renderCalculator } from "@test/render-app";
import { pressButton, replaceText } from "@test/user-actions";

it("opens from the calculator's Help button", async () => {
  const user = await renderCalculator(/^NSC/);

  await pressButton(user, "Help");

  expect(screen.getByRole("heading", { name: "National Savings Certificate" })).toBeOnTheScreen();
});

it("returns to the form that opened it, with the typed values", async () => {
  const user = await renderCalculator(/^NSC/);
  await replaceText(user, "Deposit", "25000");
  await pressButton(user, "Help");

  await pressButton(user, "Back to the calculator");

  expect(screen.getByLabelText("Deposit")).toHaveDisplayValue("25,000");
});

it("returns to the result that opened it", async () => {
  const user = await renderCalculator(/^NSC/);
  await pressButton(user, "Calculate");
  await pressButton(user, "Help");

  await pressButton(user, "Back to the calculator");

  expect(screen.getByRole("button", { name: "Save as account" })).toBeOnTheScreen();
});
