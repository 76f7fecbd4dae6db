import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

async function openMore(app, switches) {
  await app.openApp(switches);
  await app.openTab("More");
}

test("More", async ({ app }) => {
  await openMore(app);

  await expect(app.getText("Me · add your family")).toBeVisible();
  await app.inspectScreen("more-list");
});

test("Appearance", async ({ app }) => {
  await openMore(app);
  await app.pressButton(/^Appearance/);
  await app.inspectScreen("more-appearance");

  await app.selectOption("Dark");

  await expect(app.getControl("heading", "Appearance")).toHaveCSS("color", "rgb(241, 245, 255)");
  await app.inspectScreen("more-appearance-dark");
});

test("About online and offline", async ({ app, page, context }) => {
  await openMore(app);
  await app.pressButton(/^About & Feedback/);
  await expect(app.getText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  // A browser fetches the icon from the server, so it must load before the connection ends.
  await page.locator('img[src*="icon"]').evaluate((image) => image.decode());
  await app.inspectScreen("more-about");

  await context.setOffline(true);

  await expect(app.getText("Sending mail needs internet")).toBeVisible();
  await app.inspectScreen("more-about-offline");
});

test("Feedback without a mail app", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openMore(app, { mail: "none" });
  await app.pressButton(/^About & Feedback/);
  await app.pressButton(/^Send feedback/);
  await app.inspectScreen("more-no-mail-app");

  await app.pressButton("Copy message");

  await expect(app.getText("Message copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "Subject: Lakhwise feedback",
  );
});
