import { MAX_ACCOUNT_COUNT, MAX_LOAN_EVENT_COUNT, MAX_NAME_LENGTH } from "@/domain/limits";

import snapshot from "./format-v1.json";
import { STORAGE_SIZE_MB } from "../../plugins/with-storage-size";

const BYTES_PER_MB = 1024 * 1024;
const ANDROID_MAX_ROW_BYTES = 2 * BYTES_PER_MB;
/** Leaves a quarter of the database for SQLite's pages and index, and for the other records. */
const ACCOUNT_BUDGET_BYTES = 0.75 * STORAGE_SIZE_MB * BYTES_PER_MB;

/** A loan with the most events, each with the longest value of every field. */
function measureLargestAccount() {
  const [key, loan] = Object.entries(snapshot).find(([, record]) => record.type === "HOME_LOAN");
  const prepayments = Array(MAX_LOAN_EVENT_COUNT).fill({
    month: 480,
    amount: 19_999_999.99,
    mode: "REDUCE_TENURE",
    frequency: "QUARTERLY",
  });
  const account = {
    ...loan,
    name: "🏠".repeat(MAX_NAME_LENGTH),
    input: { ...loan.input, prepayments },
  };
  return Buffer.byteLength(key + JSON.stringify(account));
}

it("fits the largest account in one Android row", () => {
  expect(measureLargestAccount()).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

it("fits MAX_ACCOUNT_COUNT of the largest account in the Android database", () => {
  expect(MAX_ACCOUNT_COUNT * measureLargestAccount()).toBeLessThan(ACCOUNT_BUDGET_BYTES);
});
