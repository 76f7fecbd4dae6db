import { appendHraPeriod, hraPeriodsFormSchema } from "./hra-form";

function buildPeriods(monthCounts) {
  return monthCounts.map((monthCount) => ({
    monthCount,
    monthlyBasicPlusDa: "50,000",
    monthlyHra: "20,000",
    monthlyRent: "18,000",
    city: "Pune",
  }));
}

it("rejects periods of more than 12 months on the last period", () => {
  const { error } = hraPeriodsFormSchema.safeParse(buildPeriods(["6", "8"]));

  expect(error.issues).toMatchObject([
    { path: [1, "monthCount"], message: "The periods add up to 14 months. Keep them within 12" },
  ]);
});

it("starts with a blank period of 12 months", () => {
  expect(appendHraPeriod([])).toMatchObject([{ monthCount: "12", monthlyRent: "" }]);
});

it("copies the last period into the unused months", () => {
  expect(appendHraPeriod(buildPeriods(["4"]))).toEqual(buildPeriods(["4", "8"]));
});

it("splits the last period when all 12 months are used", () => {
  expect(appendHraPeriod(buildPeriods(["5", "7"]))).toEqual(buildPeriods(["5", "4", "3"]));
});
