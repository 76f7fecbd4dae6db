import { screen } from "@testing-library/react-native";

import { renderCalculator } from "@test/render-app";
import { pressButton, replaceText, selectDate, selectOption } from "@test/user-actions";

import { ppfDefinition } from "./ppf";

function getDefaults(context) {
  return ppfDefinition.getDefaults({ today: "2027-01-09", getRate: () => 7.1, ...context });
}

describe("with yearlyAmount", () => {
  it.each(["2026-04-01", "2027-01-09", "2027-03-05", "2027-03-31"])(
    "makes the first deposit on today=%s",
    (today) => {
      const { ledger } = ppfDefinition.calculate(getDefaults({ today, yearlyAmount: 50_000 }));

      expect(ledger.entries[0]).toMatchObject({ date: today, contribution: 50_000 });
    },
  );

  it.each([
    [120, 500],
    [28_410, 28_450],
    [200_000, 150_000],
  ])("turns %d into a valid deposit of %d", (yearlyAmount, expectedDeposit) => {
    expect(getDefaults({ yearlyAmount }).deposit).toBe(expectedDeposit);
  });
});

it("opens with the yearly maximum by 5 April", async () => {
  await renderCalculator("PPF");

  expect(screen.getByText(/^Every April, by the 5th\sFirst on 5 Apr 2027/)).toBeOnTheScreen();
  expect(screen.getByText("₹40,68,209")).toBeOnTheScreen();
});

it("shows the legal maturity date when it follows the last year of deposits", async () => {
  const user = await renderCalculator("PPF");
  await selectDate(user, "Start date", "2027-04-01");

  await pressButton(user, "Calculate");

  expect(screen.getByText("As of 31 Mar 2042")).toBeOnTheScreen();
  expect(screen.getByText(/^By law the account matures on 31 Mar 2043/)).toBeOnTheScreen();
});

it("runs to the legal maturity from a start date in an earlier financial year", async () => {
  const user = await renderCalculator("PPF");
  await selectDate(user, "Start date", "2020-04-01");

  await pressButton(user, "Calculate");

  expect(screen.getByText("Maturity 31 Mar 2036")).toBeOnTheScreen();
});

it("makes the first deposit on a past start date of this financial year", async () => {
  const user = await renderCalculator("PPF");

  await selectDate(user, "Start date", "2026-04-10");

  expect(screen.getByText(/First on 10 Apr 2026/)).toBeOnTheScreen();
});

it("warns about past years for a start date in an earlier financial year", async () => {
  const user = await renderCalculator("PPF");
  await selectDate(user, "Start date", "2026-03-31");

  await pressButton(user, "Calculate");

  expect(screen.getByText(/^Past years/)).toBeOnTheScreen();
});

it("omits the past-years warning for a start date in this financial year", async () => {
  const user = await renderCalculator("PPF");
  await selectDate(user, "Start date", "2026-04-01");

  await pressButton(user, "Calculate");

  expect(screen.getByText("Maturity 31 Mar 2042")).toBeOnTheScreen();
  expect(screen.queryByText(/^Past years/)).not.toBeOnTheScreen();
});

it("converts the maximum deposit when the frequency changes", async () => {
  const user = await renderCalculator("PPF");

  await selectOption(user, "Monthly");

  expect(screen.getByLabelText("Monthly deposit")).toHaveDisplayValue("12,500");
});

it("keeps any other deposit when the frequency changes", async () => {
  const user = await renderCalculator("PPF");
  await replaceText(user, "Yearly deposit", "5000");

  await selectOption(user, "Monthly");

  expect(screen.getByLabelText("Monthly deposit")).toHaveDisplayValue("5,000");
});

it("extends the term without deposits", async () => {
  const user = await renderCalculator("PPF");
  await replaceText(user, "Term", "20");

  await user.press(screen.getByRole("switch", { name: "Keep depositing" }));

  expect(screen.getByText("₹57,32,587")).toBeOnTheScreen();
});
