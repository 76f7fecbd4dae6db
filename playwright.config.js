const { defineConfig } = require("@playwright/test");

const { getChromiumPath } = require("./scripts/chromium-path");

const PORT = 4173;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function createScreenshotProject(name, use) {
  return {
    name: `screenshots-${name}`,
    testDir: "e2e/screens",
    use: { ...use, screenshotDirectory: `screenshots/${name}` },
  };
}

module.exports = defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: process.env.APP_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: PHONE,
    timezoneId: "Asia/Kolkata",
    actionTimeout: 20_000,
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: "checks-light", testDir: "e2e" },
    { name: "checks-dark", testDir: "e2e/screens", use: { colorScheme: "dark" } },
    createScreenshotProject("light-390", { deviceScaleFactor: 2 }),
    createScreenshotProject("dark-390", { deviceScaleFactor: 2, colorScheme: "dark" }),
    createScreenshotProject("light-320", { viewport: SMALL_PHONE }),
    createScreenshotProject("dark-320", { viewport: SMALL_PHONE, colorScheme: "dark" }),
    createScreenshotProject("large-text", { textScale: 2 }),
  ],
  // APP_URL points the tests at a running dev server in place of the exported build.
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `serve dev/dist --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
        port: PORT,
        env: { NO_UPDATE_CHECK: "1" },
      },
});
