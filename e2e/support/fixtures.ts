import { expect, test as baseTest } from "@playwright/test";

import { AppDriver } from "./app-driver";

/** Every test also fails on a console error or warning, and on a request beyond the local server. */
export const test = baseTest.extend({
  textScale: [1, { option: true }],
  screenshotDirectory: [undefined, { option: true }],

  app: async ({ page, baseURL, textScale, screenshotDirectory }, provideFixture) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(`exception: ${error.message}`));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) {
        problems.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`external request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provideFixture(new AppDriver(page, { textScale, screenshotDirectory }));

    expect(problems).toEqual([]);
  },
});
