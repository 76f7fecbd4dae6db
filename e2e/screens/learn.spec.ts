import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const EMBED_URL_PATTERN = "**/embed/*";
const STUB_PAGE =
  '<html lang="en"><title>Video</title><body style="background: black"></body></html>';

async function openGuide(app, name) {
  await app.openApp();
  await app.openTab("Learn");
  await app.pressButton(new RegExp(`^${name}`));
}

test("Learn online and offline", async ({ app, context }) => {
  await app.openApp();
  await app.openTab("Learn");
  await app.inspectScreen("learn-list");

  await context.setOffline(true);

  await expect(app.getText("Videos need internet")).toBeVisible();
  await app.inspectScreen("learn-offline");
  await app.pressButton(/^HRA/);
  await expect(app.getText("₹1,56,000").last()).toBeVisible();
  await app.inspectScreen("learn-guide-offline");
});

for (const [name, screenName, expectedResult] of [
  ["Income tax", "income-tax", "₹97,500"],
  ["PPF", "ppf", "₹40,68,209"],
  ["Home loan", "home-loan", "₹43,391"],
  ["NPS", "nps", "₹22,793"],
  ["PMJJBY", "pmjjby", "₹2,00,000"],
]) {
  test(`The ${name} guide`, async ({ app }) => {
    await openGuide(app, name);

    await expect(app.getText(expectedResult)).toBeVisible();
    await app.inspectScreen(`learn-guide-${screenName}`);
  });
}

test("A playing video", async ({ app, page }) => {
  await page.route(EMBED_URL_PATTERN, (route) =>
    route.fulfill({ contentType: "text/html", body: STUB_PAGE }),
  );
  await openGuide(app, "PPF");

  await app.pressButton(/^Play the video/);

  await expect(page.getByTitle("Video")).toBeVisible();
  await expect(app.getText("Loading from YouTube…")).toBeHidden();
  await app.inspectScreen("learn-video-playing");
});

test("A video that loads until the timeout", async ({ app, page }) => {
  // A 204 response ends the frame's navigation without a load event.
  await page.route(EMBED_URL_PATTERN, (route) => route.fulfill({ status: 204 }));
  await openGuide(app, "PPF");

  await app.pressButton(/^Play the video/);

  await expect(app.getText("Loading from YouTube…")).toBeVisible();
  await app.inspectScreen("learn-video-loading");
  await page.clock.fastForward(15_000);
  await expect(app.getText("This is taking too long")).toBeVisible();
  await app.inspectScreen("learn-video-timeout");
});

test("A video search", async ({ app }) => {
  await openGuide(app, "GST");

  await app.pressButton(/^Search for a video/);

  await expect(app.getControl("button", "Close the player")).toBeVisible();
  await app.inspectScreen("learn-video-search");
});
