import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton, replaceText, selectOption } from "@test/user-actions";

async function renderNewForm(services) {
  const user = await renderApp(services);
  await pressButton(user, "Income tax");
  return user;
}

async function renderSavedForm(overrides) {
  const monthlySalary = buildMonthlySalary({ 0: 100_000, 6: 120_000 });
  const input = buildTaxInput({ fy: "2026-27", monthlySalary, ...overrides });
  await storeProfile();
  await storeAccount({ type: "INCOME_TAX", input });
  const user = await renderApp();
  await pressButton(user, "Add January");
  return user;
}

it("starts with the profile's age band", async () => {
  await storeProfile({ ageBand: "60-79" });

  await renderNewForm();

  expect(screen.getByText("Me · 60 to 79")).toBeOnTheScreen();
});

it("says so when today is past the newest bundled year", async () => {
  await renderNewForm(createFakeServices({ now: "2040-05-01T10:00" }));

  expect(screen.getByText(/Update the app for FY 2040-41/)).toBeOnTheScreen();
});

it("asks before discarding a new calculation", async () => {
  const user = await renderNewForm();
  await replaceText(user, "Jan 2027", "150000");

  await pressButton(user, "Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("shows an empty month's projection as its placeholder", async () => {
  await renderSavedForm();

  expect(screen.getByLabelText("Nov 2026")).toHaveProp("placeholder", "1,20,000");
});

it("enters an empty month's projection in one tap", async () => {
  const user = await renderSavedForm();

  await pressButton(user, "Use ₹1,20,000");

  expect(screen.getByLabelText("Jan 2027")).toHaveDisplayValue("1,20,000");
});

it("restores months that a copy replaced on Undo", async () => {
  const user = await renderSavedForm();
  await replaceText(user, "May 2026", "90000");
  await pressButton(user, "Copy to remaining months");

  await pressButton(user, "Undo");

  expect(screen.getByLabelText("Oct 2026")).toHaveDisplayValue("1,20,000");
});

it("keeps typed months through a switch to the whole year and back", async () => {
  const user = await renderSavedForm();

  await selectOption(user, "Whole year");
  await replaceText(user, "Yearly salary", "2400000");
  await selectOption(user, "By month");

  expect(screen.getByText("₹13,20,000 projected")).toBeOnTheScreen();
});

it("drops a removed bonus from the live tax", async () => {
  const user = await renderSavedForm({
    monthlySalary: buildMonthlySalary({ 0: 100_000 }),
    oneTimePay: [
      { monthOffset: 2, amount: 500_000 },
      { monthOffset: 8, amount: 200_000 },
    ],
  });

  await pressButton(user, "Remove one-time pay 1");

  expect(screen.getByText("₹81,900")).toBeOnTheScreen();
});

it("says how much of an amount above its cap counts", async () => {
  const user = await renderSavedForm({ oldDeductions: { c80C: 180_000 } });

  await pressButton(user, /^Old regime deductions/);

  expect(screen.getByText("Only ₹1,50,000 counts")).toBeOnTheScreen();
});

it("restores the typed HRA when its last period is removed", async () => {
  const user = await renderSavedForm({ oldDeductions: { hra: 90_000 } });
  await pressButton(user, /^Old regime deductions/);
  await pressButton(user, "Work it out from my rent");

  await pressButton(user, "Remove period 1");

  expect(screen.getByLabelText("HRA exemption")).toHaveDisplayValue("90,000");
});

it("shows gains from before a rate change in a year without one", async () => {
  const user = await renderSavedForm({ equityGains: { shortTermBeforeRateChange: 40_000 } });

  await pressButton(user, /^Other income/);

  expect(screen.getByLabelText("Earlier short-term gains")).toHaveDisplayValue("40,000");
});

describe("with salary TDS saved through September", () => {
  async function renderTaxPaid() {
    const user = await renderSavedForm({
      taxPaid: { salaryTds: { amount: 20_000, throughMonthOffset: 5 } },
    });
    await pressButton(user, /^Tax already paid/);
    return user;
  }

  it("moves the month to the present when the amount is edited", async () => {
    const user = await renderTaxPaid();

    await replaceText(user, "TDS on salary", "30000");

    expect(screen.getByLabelText("Latest payslip, Dec 2026")).toBeOnTheScreen();
  });

  it("keeps a month selected before the amount is edited", async () => {
    const user = await renderTaxPaid();
    await pressButton(user, "Latest payslip, Sep 2026");
    await selectOption(user, "Nov 2026");

    await replaceText(user, "TDS on salary", "30000");

    expect(screen.getByLabelText("Latest payslip, Nov 2026")).toBeOnTheScreen();
  });
});

describe("with salary TDS typed in the last week of a month", () => {
  const MONTH_ERROR = "Choose the last payslip that this TDS includes";

  async function submitTds() {
    const user = await renderNewForm(createFakeServices({ now: "2026-12-31T10:00" }));
    await pressButton(user, /^Tax already paid/);
    await replaceText(user, "TDS on salary", "30000");
    await pressButton(user, "Calculate");
    return user;
  }

  it("asks for the payslip month", async () => {
    await submitTds();

    expect(screen.getByText(MONTH_ERROR)).toBeOnTheScreen();
  });

  it("calculates with the selected month", async () => {
    const user = await submitTds();
    await pressButton(user, "Latest payslip, Choose");
    await selectOption(user, "Dec 2026");

    await pressButton(user, "Calculate");

    expect(screen.getByText("TDS on salary to December")).toBeOnTheScreen();
  });
});
