export const RETIREMENT_SCREENS = {};
