import { screen, within } from "@testing-library/react-native";

import { CALCULATOR_TYPES } from "@/domain/calculator-type";
import { CALCULATORS } from "@/shared/catalogue/calculators";

import { renderApp, restartApp } from "./render-app";
import { openTab, pressButton, saveAsAccount } from "./user-actions";

function listFieldTexts() {
  return screen.getAllByDisplayValue(/.*/).map((input) => input.props.value);
}

function getSavedHeadline() {
  return within(screen.getByRole("button", { name: /^Mine/ })).getByText(/^₹/).props.children;
}

it.each(CALCULATOR_TYPES)("reopens a saved %s with the same input and headline", async (type) => {
  const user = await renderApp();
  await pressButton(user, CALCULATORS[type].name);
  const enteredTexts = listFieldTexts();
  if (type !== "GST") {
    await pressButton(user, "Calculate");
  }
  await saveAsAccount(user, "Mine");

  await restartApp();
  await openTab(user, "Saved");
  const savedHeadline = getSavedHeadline();
  await pressButton(user, /^Mine/);

  expect(listFieldTexts()).toEqual(enteredTexts);
  expect(screen.getAllByText(savedHeadline).at(-1)).toBeOnTheScreen();
});
