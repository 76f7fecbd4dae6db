import { screen } from "@testing-library/react-native";

import { buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton, selectOption } from "@test/user-actions";

const HOME_LOAN = {
  type: "HOME_LOAN",
  input: {
    principal: 5_000_000,
    annualRate: 8.5,
    tenureMonths: 240,
    startMonth: "2026-04",
    prepayments: [],
    rateChanges: [],
  },
};
const APPLIED_AMOUNTS = {
  c80C: 50_000,
  nps80CCD1B: 0,
  homeLoanInterest: 0,
  savingsInterest: 0,
  depositInterest: 0,
};

beforeEach(async () => {
  await storeProfile();
  await storeProfile({ id: "spouse", name: "Spouse", createdAt: "2027-01-01T00:00:00.000Z" });
});

async function renderTaxForm(overrides) {
  const input = buildTaxInput({ fy: "2026-27", yearlySalary: 1_800_000, ...overrides });
  await storeAccount({ type: "INCOME_TAX", input });
  const user = await renderApp();
  await pressButton(user, "Review my tax");
  return user;
}

async function applyAndShowDeductions(user) {
  await pressButton(user, "Apply to the form");
  await pressButton(user, /^Old regime deductions/);
}

describe("with a home loan", () => {
  beforeEach(() => storeAccount(HOME_LOAN, { name: "Flat" }));

  it("names the account and the part of its interest that counts", async () => {
    const user = await renderTaxForm();

    await pressButton(user, /^Fill from saved accounts/);

    expect(screen.getAllByText("Flat")).toHaveLength(2);
    expect(screen.getByText("Only ₹2,00,000 counts")).toBeOnTheScreen();
  });

  it("replaces a typed amount by default", async () => {
    const user = await renderTaxForm({ oldDeductions: { c80C: 24_000 } });

    await pressButton(user, /^Fill from saved accounts/);
    await applyAndShowDeductions(user);

    expect(screen.getByLabelText("80C investments")).toHaveDisplayValue("99,511");
  });

  it("adds to a typed amount on request", async () => {
    const user = await renderTaxForm({ oldDeductions: { c80C: 24_000 } });

    await pressButton(user, /^Fill from saved accounts/);
    await selectOption(user, "Add to it");
    await applyAndShowDeductions(user);

    expect(screen.getByLabelText("80C investments")).toHaveDisplayValue("1,23,511");
  });

  it("keeps an added typed part through an update by default", async () => {
    const user = await renderTaxForm({
      oldDeductions: { c80C: 74_000 },
      appliedAccountAmounts: APPLIED_AMOUNTS,
    });

    await pressButton(user, /^Update from saved accounts/);
    await applyAndShowDeductions(user);

    expect(screen.getByLabelText("80C investments")).toHaveDisplayValue("1,23,511");
  });

  it("stops offering it once the tax is saved under another member", async () => {
    const user = await renderApp();
    await pressButton(user, "Income tax");
    await pressButton(user, "Calculate");

    await pressButton(user, "Save as account");
    await selectOption(user, "Spouse");
    await pressButton(user, "Save");
    await pressButton(user, "Back");

    expect(screen.getByText("Spouse · Below 60")).toBeOnTheScreen();
    expect(screen.queryByText(/from saved accounts/)).not.toBeOnTheScreen();
  });
});

it("offers to take out the amount of an account that is gone", async () => {
  const user = await renderTaxForm({
    oldDeductions: { c80C: 74_000 },
    appliedAccountAmounts: APPLIED_AMOUNTS,
  });

  await pressButton(user, /^Update from saved accounts/);
  await applyAndShowDeductions(user);

  expect(screen.getByLabelText("80C investments")).toHaveDisplayValue("24,000");
});

it.each([
  ["another member's account", { profileId: "spouse" }],
  ["a plan", { isPlan: true }],
])("offers nothing from %s", async (_description, accountOverrides) => {
  await storeAccount(HOME_LOAN, accountOverrides);

  await renderTaxForm();

  expect(screen.getByText("Me · Below 60")).toBeOnTheScreen();
  expect(screen.queryByText(/from saved accounts/)).not.toBeOnTheScreen();
});
