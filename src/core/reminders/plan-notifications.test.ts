import { listDeadlines } from "@/domain/income-tax/deadlines";
import { buildAccount } from "@test/builders";

import { buildReminder } from "./deadline-reminders";
import { planNotifications } from "./plan-notifications";

const NSC = { type: "NSC", input: { startDate: "2022-02-20", annualRate: 7, principal: 500_000 } };

function enableDeadline(key, fy = "2026-27") {
  return buildReminder(
    listDeadlines(fy).find((deadline) => deadline.key === key),
    true,
  );
}

function buildPlan(sources, today = "2027-01-09") {
  return planNotifications(
    { reminders: [], hasSalaryReminder: false, accounts: [], ...sources },
    today,
  );
}

function listTriggerTimes(sources, today) {
  return buildPlan(sources, today).map(({ triggerTime }) => triggerTime);
}

describe("deadlines", () => {
  it("plans 9:00 a week before and on the day", () => {
    expect(listTriggerTimes({ reminders: [enableDeadline("RETURN")] })).toEqual([
      new Date("2027-07-24T09:00"),
      new Date("2027-07-31T09:00"),
    ]);
  });

  it("plans the first of each month of the proof window", () => {
    expect(listTriggerTimes({ reminders: [enableDeadline("PROOF_WINDOW")] }, "2026-12-01")).toEqual(
      [new Date("2027-01-01T09:00"), new Date("2027-02-01T09:00"), new Date("2027-03-01T09:00")],
    );
  });

  it("omits dates before today", () => {
    expect(listTriggerTimes({ reminders: [enableDeadline("RETURN")] }, "2027-07-25")).toEqual([
      new Date("2027-07-31T09:00"),
    ]);
  });

  it("follows an extension that postdates the stored reminder", () => {
    const reminder = { ...enableDeadline("RETURN", "2024-25"), date: "2025-07-31" };

    expect(listTriggerTimes({ reminders: [reminder] }, "2025-07-01")).toEqual([
      new Date("2025-09-09T09:00"),
      new Date("2025-09-16T09:00"),
    ]);
  });

  it("ignores a disabled reminder", () => {
    expect(buildPlan({ reminders: [{ ...enableDeadline("RETURN"), enabled: false }] })).toEqual([]);
  });

  it("names the deadline, its year and its date", () => {
    expect(buildPlan({ reminders: [enableDeadline("REVISED_RETURN", "2025-26")] })).toMatchObject([
      {
        title: "Revised return (FY 2025-26)",
        body: "The deadline is on 31 Mar. Correct any mistake in the return that you filed.",
      },
      { body: "The deadline is today. Correct any mistake in the return that you filed." },
    ]);
  });
});

describe("salary", () => {
  it("asks on the first of a month for the previous month", () => {
    expect(buildPlan({ hasSalaryReminder: true })[0]).toMatchObject({
      title: "Enter your January salary",
      triggerTime: new Date("2027-02-01T09:00"),
    });
  });

  it("plans 12 months ahead", () => {
    expect(buildPlan({ hasSalaryReminder: true })).toHaveLength(12);
  });
});

describe("maturities", () => {
  it("names the account's type a week before and on the day", () => {
    const account = buildAccount(NSC, { hasMaturityReminder: true });

    expect(buildPlan({ accounts: [account] })).toMatchObject([
      { title: "NSC matures on 20 Feb", triggerTime: new Date("2027-02-13T09:00") },
      { title: "NSC matures today", triggerTime: new Date("2027-02-20T09:00") },
    ]);
  });

  it.each([
    ["an account without hasMaturityReminder", { hasMaturityReminder: false }],
    ["a plan", { hasMaturityReminder: true, isPlan: true }],
  ])("ignores %s", (_description, overrides) => {
    expect(buildPlan({ accounts: [buildAccount(NSC, overrides)] })).toEqual([]);
  });
});

it("shows no amount in any notification, even one from an account's name", () => {
  const notifications = buildPlan(
    {
      reminders: listDeadlines("2026-27").map((deadline) => buildReminder(deadline, true)),
      hasSalaryReminder: true,
      accounts: [buildAccount(NSC, { name: "₹5 lakh NSC", hasMaturityReminder: true })],
    },
    "2026-04-02",
  );

  expect(notifications).toHaveLength(33);
  expect(JSON.stringify(notifications)).not.toMatch(/₹|lakh|\d,\d/);
});
