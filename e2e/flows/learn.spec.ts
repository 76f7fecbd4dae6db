import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

async function openLearnOffline(app) {
  // A phone has its images in the app bundle, so the local server keeps supplying them offline.
  await app.page.route("/assets/**", async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await app.openApp();
  await app.openTab("Learn");
  await app.page.context().setOffline(true);
}

// An image request can still be in flight when a test ends.
test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("acceptance 11: offline, Learn shows its notice and a calculator still works", async ({
  app,
}) => {
  await openLearnOffline(app);
  await expect(app.getText("Videos need internet")).toBeVisible();

  await app.pressButton(/^NSC/);
  await app.pressButton("Open the calculator");
  await app.pressButton("Calculate");

  await expect(app.getControl("button", "Save as account")).toBeVisible();
  await expect(app.getText("₹1,44,903").first()).toBeVisible();
});

test("a guide offers its video again when the connection returns", async ({ app, context }) => {
  await openLearnOffline(app);
  // The notice moves the rows down, so a click sent before it appears can miss.
  await expect(app.getText("Videos need internet")).toBeVisible();
  await app.pressButton(/^PPF/);
  await expect(app.getControl("button", "Open the calculator")).toBeVisible();
  await expect(app.getText("Videos need internet")).toBeVisible();

  await context.setOffline(false);

  await expect(app.getControl("button", /^Play the video/)).toBeVisible();
});
