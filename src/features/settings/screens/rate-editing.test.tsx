import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp, restartApp } from "@test/render-app";
import { failStorageCall } from "@test/storage/storage-faults";
import { openTab, pressButton, replaceText } from "@test/user-actions";

async function openSchemeRates(user) {
  await openTab(user, "More");
  await pressButton(user, /^Scheme rates/);
  return user;
}

async function saveRate(user, rowName, rateText) {
  await pressButton(user, rowName);
  await replaceText(user, "Yearly rate", rateText);
  await pressButton(user, "Save");
}

async function renderWithEditedPpfRate() {
  const user = await openSchemeRates(await renderApp());
  await saveRate(user, /^PPF/, "7,25%");
  return user;
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

it("lists every preset with its date", async () => {
  await openSchemeRates(await renderApp());

  expect(screen.getAllByText(/as of \d/i)).toHaveLength(23);
});

it.each([
  ["2026-12-31T10:00", 0],
  ["2027-01-01T10:00", 12],
])("on %s flags %d rates whose quarter has passed", async (now, expectedCount) => {
  await openSchemeRates(await renderApp(createFakeServices({ now })));

  expect(screen.queryAllByText("As of 1 Oct 2026, may have changed")).toHaveLength(expectedCount);
});

it("dates an edit today", async () => {
  await renderWithEditedPpfRate();

  expect(getRow(/^PPF/)).toHaveTextContent(/Your rate as of 9 Jan 2027/);
});

it("starts a new calculation from an edit after a restart", async () => {
  await renderWithEditedPpfRate();

  await pressButton(await restartApp(), "PPF");

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("7.25");
});

it("rejects a rate above MAX_RATE", async () => {
  const user = await openSchemeRates(await renderApp());

  await saveRate(user, /^PPF/, "71");

  expect(screen.getByText("Enter 0% to 50%")).toBeOnTheScreen();
});

it("resets one rate and keeps the others", async () => {
  const user = await renderWithEditedPpfRate();
  await saveRate(user, /^NSC/, "8");

  await pressButton(user, /^PPF/);
  await pressButton(user, "Reset to 7.1%");

  expect(getRow(/^PPF/)).toHaveTextContent(/7\.1%/);
  expect(getRow(/^NSC/)).toHaveTextContent(/Your rate/);
});

it("resets all rates after confirmation", async () => {
  const user = await renderWithEditedPpfRate();
  await saveRate(user, /^NSC/, "8");

  await pressButton(user, "Reset all rates");
  await pressButton(user, "Reset");

  expect(screen.queryAllByText(/^Your rate/)).toHaveLength(0);
});

it("reports a failed save and keeps the typed rate", async () => {
  const user = await openSchemeRates(await renderApp());
  failStorageCall();

  await saveRate(user, /^PPF/, "7.25");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Yearly rate")).toHaveDisplayValue("7.25");
});

it("reports a failed reset", async () => {
  const user = await renderWithEditedPpfRate();
  await pressButton(user, "Reset all rates");
  failStorageCall();

  await pressButton(user, "Reset");

  expect(screen.getByText(/^Couldn’t reset/)).toBeOnTheScreen();
});
