import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import {
  countEnteredMonths,
  getMonthToEnter,
  projectMonthlySalary,
  projectYearlySalary,
  spreadYearlySalary,
} from "./salary";

const aprilAndOctober = buildMonthlySalary({ 0: 100_000, 6: 120_000 });

describe("salary projection", () => {
  it("repeats the nearest entered month before an empty one", () => {
    expect(projectYearlySalary(aprilAndOctober)).toBe(1_320_000);
  });

  it("fills the months before the first entry from that entry", () => {
    expect(projectMonthlySalary(buildMonthlySalary({ 9: 150_000 }))[0]).toBe(150_000);
  });

  it("treats 0 as a month without pay", () => {
    expect(projectYearlySalary(buildMonthlySalary({ 0: 0, 9: 150_000 }))).toBe(450_000);
  });
});

describe("countEnteredMonths", () => {
  it("counts from April to the last entered month", () => {
    expect(countEnteredMonths(aprilAndOctober)).toBe(7);
  });
});

describe("spreadYearlySalary", () => {
  it.each([0, 7, 1_375_000, 1_375_000.1, 1e10])("sums back to %d", (yearlySalary) => {
    expect(projectYearlySalary(spreadYearlySalary(yearlySalary))).toBe(yearlySalary);
  });
});

describe("getMonthToEnter with October 2025 as the last entered month", () => {
  it.each([
    ["2025-03-31", null],
    ["2025-10-20", null],
    ["2026-01-09", "2026-01"],
    ["2026-04-01", null],
  ])("on %s is %s", (today, expected) => {
    const input = buildTaxInput({ monthlySalary: aprilAndOctober });

    expect(getMonthToEnter(input, today)).toBe(expected);
  });
});
