import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp, setAppState } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { openTab, pressButton, selectOption } from "@test/user-actions";

/** The year's tax is ₹2,08,000. */
const LIABLE_INPUT = {
  otherIncome: 2_000_000,
  taxPaid: { advanceTax: [{ date: "2026-06-10", amount: 100_000 }] },
};

async function openDeadlines(now) {
  const services = createFakeServices({ now });
  const user = await renderApp(services);
  await openTab(user, "Deadlines");
  return { user, clock: services.clock };
}

async function storeTaxAccount(inputOverrides, accountOverrides) {
  await storeProfile();
  const input = buildTaxInput({ fy: "2026-27", ...inputOverrides });
  await storeAccount({ type: "INCOME_TAX", input }, accountOverrides);
}

describe("dates", () => {
  it("leads with the next deadline", async () => {
    await openDeadlines();

    expect(screen.getByText("Next: advance tax, 100%")).toBeOnTheScreen();
    expect(screen.getByText("15 March")).toBeOnTheScreen();
  });

  it("lists a past deadline without a toggle", async () => {
    await openDeadlines();

    expect(screen.getByText("Advance tax, 75%")).toBeOnTheScreen();
    expect(screen.queryByRole("switch", { name: /Advance tax, 75%/ })).toBeNull();
  });

  it("keeps the previous year's return in view, with its year", async () => {
    await openDeadlines("2026-07-01T10:00");

    expect(screen.getByText("Next: file your return, FY 2025-26")).toBeOnTheScreen();
    expect(screen.getByText("FY 2025-26 · In 30 days")).toBeOnTheScreen();
  });

  it("shows the usual date and the extension", async () => {
    const { user } = await openDeadlines();

    await selectOption(user, "2024-25");

    expect(screen.getByText(/Extended from 31 Jul to 16 Sep/)).toBeOnTheScreen();
  });

  it("links from a year with no date ahead to the current year", async () => {
    const { user } = await openDeadlines();
    await selectOption(user, "2024-25");

    await pressButton(user, "See FY 2026-27");

    expect(screen.getByRole("radio", { name: "FY 2026-27" })).toBeChecked();
  });

  it("asks for an update once every bundled date has passed", async () => {
    await openDeadlines("2028-04-01T10:00");

    expect(screen.getByText("No dates ahead")).toBeOnTheScreen();
    expect(screen.getByText("Update Lakhwise for FY 2028-29")).toBeOnTheScreen();
  });

  it("advances to the next deadline on return to the foreground", async () => {
    const { clock } = await openDeadlines();

    clock.setNow("2027-03-16T10:00");
    await setAppState("active");

    expect(screen.getByText("31 March")).toBeOnTheScreen();
  });

  it("removes the toggle once its last trigger time has passed", async () => {
    const { clock } = await openDeadlines("2027-03-15T08:00");
    const toggle = screen.getByRole("switch", { name: /Advance tax, 100%/ });

    clock.setNow("2027-03-15T09:30");
    await setAppState("active");

    expect(toggle).not.toBeOnTheScreen();
  });
});

describe("advance tax", () => {
  it("shows the next instalment's amount in the hero", async () => {
    await storeTaxAccount(LIABLE_INPUT);

    await openDeadlines();

    expect(screen.getByText("₹1,08,000 to pay, going by your saved tax.")).toBeOnTheScreen();
  });

  it("shows a missed instalment with its interest", async () => {
    await storeTaxAccount(LIABLE_INPUT);

    await openDeadlines();

    expect(screen.getByText("₹56,000 overdue")).toBeOnTheScreen();
    expect(screen.getByText("₹1,680")).toBeOnTheScreen();
  });

  it("says that none is due when salary TDS is on course", async () => {
    const salaryTds = { amount: 113_100, throughMonthOffset: 8 };
    await storeTaxAccount({ yearlySalary: 1_800_000, taxPaid: { salaryTds } });

    await openDeadlines();

    expect(screen.getByText("No advance tax is due")).toBeOnTheScreen();
    expect(screen.getByText("Nothing to pay, going by your saved tax.")).toBeOnTheScreen();
  });

  it("ignores another profile's tax account", async () => {
    await storeProfile({ id: "spouse", name: "Spouse", createdAt: "2027-01-01T00:00:00.000Z" });
    await storeTaxAccount(LIABLE_INPUT, { profileId: "spouse" });

    await openDeadlines();

    expect(screen.getByText("Do you need to pay any?")).toBeOnTheScreen();
  });

  it("opens the tax account", async () => {
    await storeTaxAccount(LIABLE_INPUT, { name: "Rental tax" });
    const { user } = await openDeadlines();

    await pressButton(user, "Update tax paid");

    expect(screen.getByRole("heading", { name: "Rental tax" })).toBeOnTheScreen();
  });
});
