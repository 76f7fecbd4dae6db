import { RATE_KEYS, type RateKey } from "@/domain/rates/scheme-rate";

const GROUP_TITLES = {
  schemes: "Government schemes",
  postOffice: "Post office deposits",
  banks: "Banks and loans",
  markets: "Returns and inflation",
};

interface RateInfo {
  readonly name: string;
  readonly group: keyof typeof GROUP_TITLES;
}

export const RATE_CATALOGUE: Record<RateKey, RateInfo> = {
  PPF: { name: "PPF", group: "schemes" },
  SSY: { name: "Sukanya Samriddhi", group: "schemes" },
  SCSS: { name: "SCSS", group: "schemes" },
  MIS: { name: "Monthly Income Scheme", group: "schemes" },
  NSC: { name: "NSC", group: "schemes" },
  KVP: { name: "KVP", group: "schemes" },
  EPF: { name: "EPF", group: "schemes" },
  POST_OFFICE_SAVINGS: { name: "Post office savings", group: "postOffice" },
  POST_OFFICE_RD: { name: "Post office RD", group: "postOffice" },
  TIME_DEPOSIT_1_YEAR: { name: "1-year time deposit", group: "postOffice" },
  TIME_DEPOSIT_2_YEAR: { name: "2-year time deposit", group: "postOffice" },
  TIME_DEPOSIT_3_YEAR: { name: "3-year time deposit", group: "postOffice" },
  TIME_DEPOSIT_5_YEAR: { name: "5-year time deposit", group: "postOffice" },
  BANK_SAVINGS: { name: "Bank savings", group: "banks" },
  BANK_FD: { name: "Bank FD", group: "banks" },
  BANK_RD: { name: "Bank RD", group: "banks" },
  HOME_LOAN: { name: "Home loan", group: "banks" },
  CAR_LOAN: { name: "Car loan", group: "banks" },
  EQUITY_FUND: { name: "Equity fund return", group: "markets" },
  SWP: { name: "SWP return", group: "markets" },
  NPS: { name: "NPS return", group: "markets" },
  ANNUITY: { name: "NPS annuity", group: "markets" },
  INFLATION: { name: "Inflation", group: "markets" },
};

export const RATE_GROUPS = Object.entries(GROUP_TITLES).map(([group, title]) => ({
  title,
  rateKeys: RATE_KEYS.filter((key) => RATE_CATALOGUE[key].group === group),
}));
