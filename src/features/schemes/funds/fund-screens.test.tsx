import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { pressButton, replaceText, selectDate, selectOption } from "@test/user-actions";

let user;

beforeEach(async () => {
  user = await renderApp();
});

describe("SIP", () => {
  beforeEach(() => pressButton(user, "SIP"));

  it("states the monthly rate convention", async () => {
    await pressButton(user, "Calculate");

    expect(screen.getByText(/Each month earns 1\/12 of this yearly rate/)).toBeOnTheScreen();
  });

  it("shows the present value of the final balance", async () => {
    await pressButton(user, "Calculate");

    expect(screen.getByText(/₹50,45,760 in Jan 2042 buys what ₹21,05,419/)).toBeOnTheScreen();
  });

  it("solves the instalment for a goal", async () => {
    await selectOption(user, "I have a goal");
    await pressButton(user, "Calculate");

    expect(screen.getByText(/₹19,819 a month reaches your goal of ₹1 crore/)).toBeOnTheScreen();
  });

  it("keeps the typed instalment across a change of mode", async () => {
    await replaceText(user, "Monthly investment", "7500");

    await selectOption(user, "I have a goal");
    await selectOption(user, "I have an amount");

    expect(screen.getByLabelText("Monthly investment")).toHaveDisplayValue("7,500");
  });

  it("moves the start date to an earlier balance date in one press", async () => {
    await pressButton(user, /^Already running/);
    await replaceText(user, "Balance", "3 lakh");
    await selectDate(user, "Balance date", "2026-12-31");

    await pressButton(user, "Start on 31 Dec 2026");
    await pressButton(user, "Calculate");

    expect(screen.getByText(/start from your ₹3,00,000 on 31 Dec 2026/)).toBeOnTheScreen();
  });
});

it("hides the passbook balance of a lump sum with a goal", async () => {
  await pressButton(user, "Lump sum");

  await selectOption(user, "I have a goal");

  expect(screen.queryByText("Already running?")).toBeNull();
});

describe("SWP", () => {
  beforeEach(() => pressButton(user, "SWP"));

  it("lists 12 withdrawals in each table year", async () => {
    await pressButton(user, "Calculate");
    await pressButton(user, "Show all 15 years");

    expect(screen.getAllByText("₹4,80,000")).toHaveLength(15);
  });

  it("names the month of depletion", async () => {
    await replaceText(user, "Monthly withdrawal", "60000");
    await pressButton(user, "Calculate");

    expect(
      screen.getByText(/runs out in Jan 2037, after 121 withdrawals\. The last is ₹48,261/),
    ).toBeOnTheScreen();
  });
});

describe("ELSS", () => {
  beforeEach(() => pressButton(user, "ELSS"));

  it("gives the unlock date of a one-time investment", async () => {
    await selectOption(user, "One-time");
    await pressButton(user, "Calculate");

    expect(screen.getByText(/locked for 3 years, until 9 Jan 2030/)).toBeOnTheScreen();
  });

  it("reports no saving when the 80C cap is used", async () => {
    await pressButton(user, /^Tax saving/);
    await replaceText(user, "80C already used", "150000");
    await pressButton(user, "Calculate");

    expect(screen.getByText(/no tax, because your 80C is already full/)).toBeOnTheScreen();
  });
});
