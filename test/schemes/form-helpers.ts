export const TODAY = "2027-01-09";

/** Every preset rate is 12. */
export function buildDefaultInput(definition, yearlyAmount) {
  return definition.getDefaults({ today: TODAY, getRate: () => 12, yearlyAmount });
}

/** Formats `input` as form values, applies `valueOverrides` and parses the values. */
export function reparseInput({ formSchema, formatValues }, input, valueOverrides) {
  return formSchema.safeParse({ ...formatValues(input, TODAY), ...valueOverrides });
}

/** The errors of the default form with `valueOverrides` applied, each as "path: message". */
export function listFormErrors(definition, valueOverrides) {
  const { error } = reparseInput(definition, buildDefaultInput(definition), valueOverrides);
  return error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) ?? [];
}
