import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

// In a browser, AsyncStorage keeps its keys in localStorage.

test("the retry screen after a failed read", async ({ app, page }) => {
  await page.addInitScript(() => {
    localStorage.setItem("lakhwise:v1:setting:appearance", '{"appearance":"system"}');
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function failFirstRead(key) {
      if (!key.startsWith("lakhwise:v1:")) {
        return getItem.call(this, key);
      }
      Storage.prototype.getItem = getItem;
      throw new Error(`Injected failure for key="${key}"`);
    };
  });
  await app.openApp();
  await expect(app.getText("Couldn’t open your data")).toBeVisible();
  await app.inspectScreen("startup-retry");

  await app.pressButton("Try again");

  await expect(app.getControl("heading", "Lakhwise")).toBeVisible();
});

test("data from a newer format", async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem("lakhwise:v2:profile:me", "{}"));

  await app.openApp();

  await expect(app.getText("Update Lakhwise")).toBeVisible();
  await app.inspectScreen("startup-newer-format");
});

test("an unreadable record", async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem("lakhwise:v1:account:corrupt", "{"));

  await app.openApp();

  await expect(app.getText("1 saved item couldn’t be read")).toBeVisible();
  await app.inspectScreen("startup-unreadable-record");
});
