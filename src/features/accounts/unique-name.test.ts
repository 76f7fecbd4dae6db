import { buildUniqueName } from "./unique-name";

it("keeps an unused name", () => {
  expect(buildUniqueName("Flat", [{ name: "Car" }])).toBe("Flat");
});

it("numbers a used name with the first free ordinal", () => {
  expect(buildUniqueName("Flat", [{ name: "Flat" }, { name: "Flat 2" }])).toBe("Flat 3");
});

it("puts the ordinal after the suffix", () => {
  expect(buildUniqueName("Flat", [{ name: "Flat copy" }], " copy")).toBe("Flat copy 2");
});

it("truncates baseName by code point to fit 40 characters", () => {
  expect(buildUniqueName("🏠".repeat(40), [], " copy")).toBe(`${"🏠".repeat(35)} copy`);
});
