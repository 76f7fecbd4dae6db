import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderCalculator } from "@test/render-app";
import { pressButton, replaceText, saveAsAccount, selectOption } from "@test/user-actions";

async function showKeyboard() {
  const event = { endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 } };
  await act(async () => {
    DeviceEventEmitter.emit("keyboardWillShow", event);
    DeviceEventEmitter.emit("keyboardDidShow", event);
  });
}

it("shows the retirement date of a retired slab", async () => {
  const user = await renderCalculator("GST");

  await selectOption(user, "12%");

  expect(screen.getByText(/^Most goods left the 12% slab on 22 Sep 2025/)).toBeOnTheScreen();
});

it("applies a custom rate", async () => {
  const user = await renderCalculator("GST");
  await selectOption(user, "Custom");

  await replaceText(user, "Custom rate", "0.25");

  expect(screen.getByText("₹25.00 GST added at 0.25%")).toBeOnTheScreen();
});

it("disables Share and Save while a field is invalid", async () => {
  const user = await renderCalculator("GST");

  await replaceText(user, "Amount", "-500");

  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Save as account" })).toBeDisabled();
});

it("repeats the headline in the footer while the keyboard is visible", async () => {
  await renderCalculator("GST");

  await showKeyboard();

  expect(screen.getAllByText("Price with GST")).toHaveLength(2);
});

it("shares the split to the paisa", async () => {
  const services = createFakeServices();
  const user = await renderCalculator("GST", services);
  await selectOption(user, "Between states");

  await pressButton(user, "Share");

  expect(services.sharer.shareFile.mock.calls[0][0].content).toContain("IGST at 18%: ₹1,800.00");
});

it("updates the account that it has just saved", async () => {
  const user = await renderCalculator("GST");
  await saveAsAccount(user, "Invoice");
  await replaceText(user, "Amount", "500");

  await pressButton(user, "Save changes");

  expect(screen.getByText("“Invoice” updated")).toBeOnTheScreen();
});
