import { parseAmount, parseInteger, parseRate } from "./parse-number";

describe("parseAmount", () => {
  it.each([
    "106250",
    "1,06,250",
    "106,250",
    " 106250 ",
    "106250.00",
    "106250.",
    "₹ 1,06,250",
    "Rs. 1,06,250/-",
    "INR 1,06,250 only",
    "1 06 250",
    "\u202A₹\u00A01,06,250\u202C",
    "१,०६,२५०",
    "1,06,25,0",
  ])("parses %j as 106250", (text) => {
    expect(parseAmount(text)).toEqual({ status: "valid", value: 106250 });
  });

  it.each([
    ["12L", 1_200_000],
    ["12 lakh", 1_200_000],
    ["1.1 lacs", 110_000],
    ["1.2 Cr", 12_000_000],
    ["₹50k", 50_000],
    ["2 crore rupees", 20_000_000],
  ])("scales %j to %d", (text, value) => {
    expect(parseAmount(text)).toEqual({ status: "valid", value });
  });

  it("accepts the grouping that deleting a digit leaves", () => {
    expect(parseAmount("50,00,00")).toEqual({ status: "valid", value: 500_000 });
  });

  it.each([
    ["-500", "Remove the minus sign"],
    ["1e5", "“e” can’t be part of this number"],
    ["$500", "“$” can’t be part of this number"],
    ["1.2.3", "Use only one decimal point"],
    ["1180,50", "Remove the comma, or use a point for decimals"],
    ["1.180,50", "Remove the comma after the decimal point"],
    ["106.251", "Use at most 2 decimal places"],
    ["12 50", "Remove the space inside the number"],
    ["₹", "Enter a number"],
  ])("rejects %j with %j", (text, message) => {
    expect(parseAmount(text)).toEqual({ status: "invalid", message });
  });

  it("reports whitespace as blank", () => {
    expect(parseAmount("  ")).toEqual({ status: "blank" });
  });
});

describe("parseRate", () => {
  it.each(["8.5", "8,5", "8.5%", " 8.50 % p.a."])("parses %j as 8.5", (text) => {
    expect(parseRate(text)).toEqual({ status: "valid", value: 8.5 });
  });

  it("rejects two decimal separators", () => {
    expect(parseRate("8,5.1")).toEqual({
      status: "invalid",
      message: "Use only one decimal point",
    });
  });
});

describe("parseInteger", () => {
  it.each(["240", "240.0", "240 months", "240m"])("parses %j as 240", (text) => {
    expect(parseInteger(text, "months")).toEqual({ status: "valid", value: 240 });
  });

  it.each(["2.5", "2,5"])("rejects the fraction %j", (text) => {
    expect(parseInteger(text, "years")).toEqual({
      status: "invalid",
      message: "Enter a whole number",
    });
  });

  it("rejects a different unit", () => {
    expect(parseInteger("20 years", "months")).toEqual({
      status: "invalid",
      message: "Enter this in months, as a number",
    });
  });
});
