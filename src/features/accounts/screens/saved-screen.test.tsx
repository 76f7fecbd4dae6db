import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTimers } from "@test/render-app";
import { openAccount, queryAccountRow, renderSaved, storeNsc } from "@test/storage/saved-accounts";
import { pressButton } from "@test/user-actions";

async function swipeLeft(account, distance, finalState = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(account.id), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -distance },
      { state: finalState, translationX: -distance },
    ]),
  );
  await advanceTimers(200);
}

it("leads from the empty state to the calculators", async () => {
  const user = await renderSaved();
  expect(screen.getByText("Calculate and tap Save")).toBeOnTheScreen();

  await pressButton(user, "Browse calculators");

  expect(screen.getByLabelText("Search calculators")).toBeOnTheScreen();
});

it("shows the name, key figure and last update in a row", async () => {
  await storeNsc("Certificate");

  await renderSaved();

  expect(queryAccountRow("Certificate")).toHaveAccessibleName(
    "Certificate, Maturity ₹1,44,903, Updated 5 Dec 2026",
  );
});

it("marks a plan", async () => {
  await storeNsc("Certificate", { isPlan: true });

  await renderSaved();

  expect(queryAccountRow("Certificate")).toHaveTextContent(/Plan/);
});

it("opens an account with its form prefilled", async () => {
  await storeNsc("Certificate");
  const user = await renderSaved();

  await openAccount(user, "Certificate");

  expect(screen.getByRole("button", { name: "Start date, 5 Dec 2026" })).toBeOnTheScreen();
});

it("renders only the visible rows of 1,000 accounts", async () => {
  await Promise.all(Array.from({ length: 1000 }, () => storeNsc("Certificate")));

  await renderSaved();

  expect(screen.getAllByText("Certificate").length).toBeLessThan(100);
});

it("opens the account menu on a long press", async () => {
  await storeNsc("Certificate");
  const user = await renderSaved();

  await user.longPress(queryAccountRow("Certificate"));

  expect(screen.getByRole("button", { name: "Duplicate" })).toBeOnTheScreen();
});

describe("swipe to delete", () => {
  it("deletes with the button that a short swipe reveals", async () => {
    const account = await storeNsc("Certificate");
    const user = await renderSaved();

    await swipeLeft(account, 80);
    await pressButton(user, "Delete");

    expect(screen.getByText("“Certificate” deleted")).toBeOnTheScreen();
  });

  it("deletes on a full swipe", async () => {
    const account = await storeNsc("Certificate");
    await renderSaved();

    await swipeLeft(account, 300);

    expect(screen.getByText("“Certificate” deleted")).toBeOnTheScreen();
  });

  it("keeps the account when the system cancels a full swipe", async () => {
    const account = await storeNsc("Certificate");
    await renderSaved();

    await swipeLeft(account, 300, State.CANCELLED);

    expect(queryAccountRow("Certificate")).toBeOnTheScreen();
  });

  it("closes the open row when another is swiped", async () => {
    const firstAccount = await storeNsc("First");
    const secondAccount = await storeNsc("Second");
    await renderSaved();

    await swipeLeft(firstAccount, 80);
    await swipeLeft(secondAccount, 80);

    expect(screen.getAllByRole("button", { name: "Delete" })).toHaveLength(1);
  });

  it("offers screen readers a delete action", async () => {
    await storeNsc("Certificate");
    await renderSaved();

    await fireEventAsync(queryAccountRow("Certificate"), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });

    expect(screen.getByText("“Certificate” deleted")).toBeOnTheScreen();
  });
});
