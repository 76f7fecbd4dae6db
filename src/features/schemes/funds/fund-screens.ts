export const FUND_SCREENS = {};
