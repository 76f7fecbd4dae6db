import { fireEventAsync, screen } from "@testing-library/react-native";

export async function pressButton(user, name) {
  await user.press(screen.getByRole("button", { name }));
}

/** Selects a chip or a segment. */
export async function selectOption(user, name) {
  await user.press(screen.getByRole("radio", { name }));
}

export async function openTab(user, name) {
  await user.press(screen.getByLabelText(name));
}

/** Returns the input. On Android a number input takes touches only once its box has focused it. */
export async function focusField(label) {
  const input = screen.getByLabelText(label);
  await fireEventAsync(input, "focus");
  return input;
}

/** Focuses the field labelled `label`, replaces its text and blurs it. */
export async function replaceText(user, label, text) {
  await user.paste(await focusField(label), text);
}

export async function selectDate(user, label, date) {
  await pressButton(user, new RegExp(`^${label}, `));
  await fireEventAsync(screen.getByTestId("date-picker"), "select", date);
}

/** Saves the result on screen as a new account. */
export async function saveAsAccount(user, accountName) {
  await pressButton(user, "Save as account");
  await replaceText(user, "Account name", accountName);
  await pressButton(user, "Save");
}
