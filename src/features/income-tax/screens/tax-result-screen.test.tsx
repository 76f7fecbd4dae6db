import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp, setAppState } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton } from "@test/user-actions";

const LARGE_DEDUCTIONS = { c80C: 100_000, d80D: 15_000, hra: 240_000, homeLoanInterest: 200_000 };

/** Opens the result of a saved FY 2025-26 input in January of that year. */
async function renderResult(overrides) {
  const services = createFakeServices({ now: "2026-01-09T10:00" });
  await storeProfile();
  await storeAccount({ type: "INCOME_TAX", input: buildTaxInput(overrides) });
  const user = await renderApp(services);
  await pressButton(user, "Review my tax");
  await pressButton(user, "Calculate");
  return { user, services };
}

function buildTaxPaid(amount) {
  return { salaryTds: { amount, throughMonthOffset: 8 } };
}

it("shows no balance while the tax paid is blank", async () => {
  await renderResult({ yearlySalary: 1_680_000 });

  expect(screen.queryByText("Still to pay")).not.toBeOnTheScreen();
});

it("asks for the salary TDS when only other TDS is entered", async () => {
  await renderResult({ yearlySalary: 1_680_000, taxPaid: { otherTds: 4000 } });

  expect(screen.getByText("How much TDS came off your salary?")).toBeOnTheScreen();
});

it("shows TDS above the tax as a refund in the hero and the balance", async () => {
  await renderResult({ yearlySalary: 1_680_000, taxPaid: buildTaxPaid(130_000) });

  expect(screen.getAllByText("Refund due")).toHaveLength(2);
  expect(screen.getAllByText("₹4,160")).toHaveLength(2);
});

it("shows the part of an excess payment that covers interest", async () => {
  const advanceTax = [{ date: "2026-01-05", amount: 126_000 }];
  await renderResult({ yearlySalary: 75_000, otherIncome: 1_600_000, taxPaid: { advanceTax } });

  expect(screen.getByText("Went towards interest")).toBeOnTheScreen();
  expect(screen.queryByText("Refund due")).not.toBeOnTheScreen();
});

it("shows the interest that an excess payment leaves unpaid", async () => {
  const advanceTax = [{ date: "2026-01-05", amount: 126_000 }];
  await renderResult({ yearlySalary: 75_000, otherIncome: 1_600_000, taxPaid: { advanceTax } });

  expect(screen.getByText("Interest still due")).toBeOnTheScreen();
  expect(screen.getByText("₹3,850")).toBeOnTheScreen();
});

it("expects the rest from the employer when TDS is on course", async () => {
  await renderResult({ yearlySalary: 1_800_000, taxPaid: buildTaxPaid(102_000) });

  expect(screen.getByText("₹16,267 a month in Jan, Feb, Mar")).toBeOnTheScreen();
  expect(screen.getByText("No advance tax is due")).toBeOnTheScreen();
});

it("splits advance tax into the overdue part and the next instalment", async () => {
  await renderResult({
    yearlySalary: 1_000_000,
    equityGains: { shortTerm: 100_000 },
    taxPaid: buildTaxPaid(0),
  });

  expect(
    screen.getByText("₹15,600 is overdue. Pay it now, and ₹5,200 more by 15 Mar 2026."),
  ).toBeOnTheScreen();
});

it("says what switching from the costlier regime saves", async () => {
  await renderResult({
    yearlySalary: 1_800_000,
    oldDeductions: LARGE_DEDUCTIONS,
    currentRegime: "old",
  });

  expect(
    screen.getByText(/Switch to the new one in your return and save ₹27,040/),
  ).toBeOnTheScreen();
});

it("warns that a cheaper old regime has closed after the due date", async () => {
  const { services } = await renderResult({
    yearlySalary: 1_800_000,
    oldDeductions: { hra: 800_000 },
  });

  services.clock.setNow("2026-08-01T10:00");
  await setAppState("active");

  expect(
    screen.getByText(/only if you chose it in a return filed by 31 Jul 2026/),
  ).toBeOnTheScreen();
});

it("gives the tax under the other reading of the rebate limit", async () => {
  await renderResult({ yearlySalary: 1_275_000, equityGains: { longTerm: 200_000 } });

  expect(screen.getByText(/your new regime tax is ₹72,150/)).toBeOnTheScreen();
});

it("says that investing has no effect while the new regime stays cheaper", async () => {
  await renderResult({ yearlySalary: 1_500_000 });

  expect(screen.getByText(/^Investing more won’t lower your tax/)).toBeOnTheScreen();
});

it("opens PPF with the unused 80C amount", async () => {
  const { user } = await renderResult({
    yearlySalary: 1_800_000,
    oldDeductions: { c80C: 108_000 },
  });

  await pressButton(user, "Try PPF");

  expect(screen.getByDisplayValue("42,000")).toBeOnTheScreen();
});

it("shares the inputs and the cheaper regime", async () => {
  const { user, services } = await renderResult({
    yearlySalary: 1_800_000,
    oldDeductions: LARGE_DEDUCTIONS,
  });

  await pressButton(user, "Share");

  const [{ content }] = services.sharer.shareFile.mock.lastCall;
  expect(content).toContain("Gross salary: ₹18,00,000");
  expect(content).toContain("Cheaper: New regime, by ₹27,040");
});
