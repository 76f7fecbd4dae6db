import depositRules from "./deposit-rules.json";

/** Limits, multiples and terms. Form schemas enforce the limits; input schemas do not. */
export const DEPOSIT_RULES = depositRules;
