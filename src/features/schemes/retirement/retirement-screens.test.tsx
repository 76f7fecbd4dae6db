import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { pressButton, replaceText, selectDate, selectOption } from "@test/user-actions";

let user;

beforeEach(async () => {
  user = await renderApp();
});

it("says that NPS raised an annuity share to the minimum", async () => {
  await pressButton(user, "NPS");
  await pressButton(user, /^Pension/);

  await replaceText(user, "Annuity share", "10");
  await pressButton(user, "Calculate");

  expect(screen.getByText(/We raised your annuity share from 10% to 20%/)).toBeOnTheScreen();
});

it("shows the EPS share of the wage ceiling", async () => {
  await pressButton(user, "EPF");

  await pressButton(user, "Calculate");

  expect(screen.getByText("₹2,083")).toBeOnTheScreen();
});

describe("APY", () => {
  beforeEach(() => pressButton(user, "Atal Pension"));

  it("shows the chart's contribution on the form", async () => {
    await replaceText(user, "Your age", "18");
    await selectOption(user, "₹1K");
    await selectOption(user, "Quarterly");

    expect(screen.getByText("₹125 a quarter")).toBeOnTheScreen();
  });

  it("shows an inline error for an age outside the chart", async () => {
    await replaceText(user, "Your age", "41");

    expect(screen.getByText("You can join Atal Pension at 18 to 40")).toBeOnTheScreen();
  });
});

describe("gratuity", () => {
  beforeEach(() => pressButton(user, "Gratuity"));

  it("gives the eligibility date when service is too short", async () => {
    await selectDate(user, "Joining date", "2022-06-01");
    await pressButton(user, "Calculate");

    expect(screen.getByText(/You qualify if your last day is 31 May 2027/)).toBeOnTheScreen();
  });

  it("states whole years of service once", () => {
    expect(screen.getByText("You qualify with 10 years of service.")).toBeOnTheScreen();
  });

  it("states the counted years when service is rounded", async () => {
    await selectDate(user, "Joining date", "2017-06-10");

    expect(
      screen.getByText("You qualify with 9 years 7 months of service, which counts as 10 years."),
    ).toBeOnTheScreen();
  });

  it("shows the amount above the cap", async () => {
    await replaceText(user, "Monthly basic + DA", "520000");
    await pressButton(user, "Calculate");

    expect(screen.getByText("−₹10,00,000")).toBeOnTheScreen();
  });
});

it("shows PMJJBY's pro-rata first premium", async () => {
  await pressButton(user, "PMJJBY");

  await pressButton(user, "Calculate");

  expect(
    screen.getByText("You pay ₹228 to join, then ₹436 a year from 1 Jun 2027."),
  ).toBeOnTheScreen();
});

it("mentions no renewal in PMSBY's last year of cover", async () => {
  await pressButton(user, "PMSBY");

  await replaceText(user, "Your age", "70");
  await pressButton(user, "Calculate");

  expect(screen.getByText("You pay ₹20 to join.")).toBeOnTheScreen();
});
