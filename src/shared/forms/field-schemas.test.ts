import {
  amountOrZeroSchema,
  createAmountSchema,
  createIntegerSchema,
  createRateSchema,
  nullableAmountSchema,
} from "./field-schemas";

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

it("accepts the largest amount", () => {
  expect(createAmountSchema().parse("10,00,00,00,000")).toBe(1e10);
});

it("names the range for an amount above the largest", () => {
  expect(getErrorMessage(createAmountSchema(), "10000000001")).toBe("Enter ₹0 to ₹1,000 crore");
});

it("names the range for a rate above 50", () => {
  expect(getErrorMessage(createRateSchema(), "50.1")).toBe("Enter 0% to 50%");
});

it("names the range for a blank required integer", () => {
  const schema = createIntegerSchema({ min: 1, max: 480, unit: "months" });

  expect(getErrorMessage(schema, "")).toBe("Enter 1 to 480 months");
});

it("names the syntax error in place of the range", () => {
  expect(getErrorMessage(createAmountSchema(), "1.2.3")).toBe("Use only one decimal point");
});

it("parses a blank nullable amount to null", () => {
  expect(nullableAmountSchema.parse("")).toBeNull();
});

it("parses a blank optional amount to 0", () => {
  expect(amountOrZeroSchema.parse("")).toBe(0);
});
