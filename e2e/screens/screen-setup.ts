import { buildKey } from "@/core/storage/storage-keys";

export async function openCalculator(app, calculatorName) {
  await app.openApp();
  await app.pressButton(calculatorName);
}

/** Stores each of `records` under the key of `kind` and its id, before the app starts. */
export async function storeRecords(page, kind, records) {
  const jsonByKey = Object.fromEntries(
    records.map((record) => [buildKey(kind, record.id), JSON.stringify(record)]),
  );
  await page.addInitScript((entries) => Object.assign(localStorage, entries), jsonByKey);
}
