import { formatGstValues, gstFormSchema } from "./gst-form";

const INPUT = { amount: 1180.5, rate: 18, mode: "REMOVE", supply: "INTER_STATE" };

it.each([0, 18, 0.25])("parses formatted values back to the input for rate=%d", (rate) => {
  const input = { ...INPUT, rate };

  expect(gstFormSchema.parse(formatGstValues(input))).toEqual(input);
});

it("ignores customText while a slab is selected", () => {
  const values = { ...formatGstValues(INPUT), rate: { choice: 5, customText: "-1" } };

  expect(gstFormSchema.parse(values).rate).toBe(5);
});

it("reports a custom rate above 50 on its field", () => {
  const { error } = gstFormSchema.safeParse(formatGstValues({ ...INPUT, rate: 51 }));

  expect(error.issues).toMatchObject([
    { path: ["rate", "customText"], message: "Enter 0% to 50%" },
  ]);
});
