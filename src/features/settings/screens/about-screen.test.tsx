import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";
import { openTab, pressButton } from "@test/user-actions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));

const SIGNATURE = `Lakhwise 1.2.3 (${Platform.OS})`;

async function renderAbout(services) {
  const user = await renderApp(services);
  await openTab(user, "More");
  await pressButton(user, /^About & Feedback/);
  return user;
}

async function renderCopySheet() {
  const services = createFakeServices();
  services.mailer.openDraft.mockResolvedValue(false);
  const user = await renderAbout(services);
  await pressButton(user, /^Send feedback/);
  return user;
}

it("shows the version and the required notices", async () => {
  await renderAbout();

  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText(/not guaranteed to be accurate/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with, or endorsed by/)).toBeOnTheScreen();
  expect(screen.getByText("Carried by your phone’s backup")).toBeOnTheScreen();
});

it.each([
  [/^Send feedback/, "Lakhwise feedback", "What works, and what doesn’t?"],
  [/^Ask a question/, "Lakhwise question", "What would you like to know?"],
  [/^Request a feature/, "Lakhwise feature request", "What should Lakhwise do next?"],
])("%s opens a draft with only a prompt and the version", async (buttonName, subject, prompt) => {
  const services = createFakeServices();
  const user = await renderAbout(services);

  await pressButton(user, buttonName);

  expect(services.mailer.openDraft).toHaveBeenCalledWith({
    subject,
    body: `${prompt}\n\n\n${SIGNATURE}`,
  });
  expect(screen.queryByText("No mail app found")).toBeNull();
});

it.each([
  ["Copy address", "feedback@example.com"],
  [
    "Copy message",
    `To: feedback@example.com\nSubject: Lakhwise feedback\n\nWhat works, and what doesn’t?\n\n\n${SIGNATURE}`,
  ],
])("%j writes to the clipboard when no mail app opens", async (buttonName, expectedText) => {
  const user = await renderCopySheet();

  await pressButton(user, buttonName);

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

it("shows a toast when the clipboard write fails", async () => {
  const user = await renderCopySheet();
  setStringAsync.mockRejectedValueOnce(new Error("Clipboard unavailable"));

  await pressButton(user, "Copy message");

  expect(screen.getByText(/^Couldn’t copy/)).toBeOnTheScreen();
});

it("makes the copyable text selectable", async () => {
  await renderCopySheet();

  expect(screen.getByText("feedback@example.com")).toHaveStyle({ userSelect: "text" });
});

it("shows a notice offline and keeps the mail actions", async () => {
  await renderAbout(createFakeServices({ isOnline: false }));

  expect(screen.getByText("Sending mail needs internet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Send feedback/ })).toBeEnabled();
});

it("replaces the mail actions with a notice when feedbackAddress is null", async () => {
  const services = createFakeServices();
  services.mailer.feedbackAddress = null;

  await renderAbout(services);

  expect(screen.getByText("This test version can’t send feedback")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Send feedback/ })).toBeNull();
});
