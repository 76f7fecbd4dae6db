import { rmSync } from "node:fs";

import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const NOW = new Date("2027-01-09T10:00:00+05:30");
const ANIMATION_DURATION_MS = 300;
const MAX_SCREENSHOT_HEIGHT = 4000;

/** The height that visible scroll views hide. Runs in the page. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) =>
      getComputedStyle(element).overflowY === "auto" && !element.closest('[aria-hidden="true"]'),
  );
  const dialog = [...document.querySelectorAll('[role="dialog"]')].at(-1);
  const overflows = scrollViews
    .filter((element) => !dialog || dialog.contains(element))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Drives the app by roles and labels, as a user would. */
export class AppDriver {
  constructor(page, { textScale, screenshotDirectory }) {
    this.page = page;
    this.textScale = textScale;
    this.screenshotDirectory = screenshotDirectory;
  }

  /** `switches` become query parameters of the dev entry: `{ sample: 1 }`. */
  async openApp(switches = {}) {
    await this.page.clock.setSystemTime(NOW);
    const query = new URLSearchParams(
      this.textScale === 1 ? switches : { ...switches, textScale: this.textScale },
    );
    await this.page.goto(`/?${query}`);
  }

  /** A string `name` must match exactly; a row is matched by a pattern such as `/^Flat/`. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** A sheet is last in the document, so its button wins over one of the same name below it. */
  async pressButton(name) {
    await this.getControl("button", name).last().click();
  }

  async selectOption(name) {
    await this.getControl("radio", name).last().click();
  }

  async openTab(name) {
    await this.getControl("tab", name).click();
  }

  async replaceText(label, text) {
    const input = this.getControl("textbox", label).last();
    await input.fill(text);
    await input.blur();
  }

  async selectDate(label, date) {
    await this.pressButton(new RegExp(`^${label}, `));
    await this.page.locator('input[type="date"]').fill(date);
    await this.pressButton("Done");
  }

  async saveAsAccount(accountName) {
    await this.pressButton("Save as account");
    await this.replaceText("Account name", accountName);
    await this.pressButton("Save");
  }

  /** Saves screenshots under `npm run screenshots`; otherwise scans for accessibility violations. */
  async inspectScreen(name) {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await (this.screenshotDirectory ? this.saveScreenshots(name) : this.scanAccessibility(name));
  }

  /** The viewport as `<name>.png`, and a screen that scrolls also as `<name>.full.png`. */
  async saveScreenshots(name) {
    const pathPrefix = `${this.screenshotDirectory}/${name}`;
    rmSync(`${pathPrefix}.full.png`, { force: true });
    await this.page.screenshot({ path: `${pathPrefix}.png` });
    const overflow = await this.page.evaluate(measureOverflow);
    if (overflow > 0) {
      const viewport = this.page.viewportSize();
      await this.page.setViewportSize({
        ...viewport,
        height: Math.min(MAX_SCREENSHOT_HEIGHT, viewport.height + overflow),
      });
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      await this.page.screenshot({ path: `${pathPrefix}.full.png` });
      await this.page.setViewportSize(viewport);
    }
  }

  async scanAccessibility(name) {
    // A phone scrolls by touch and by screen reader gesture, so scroll views take no keyboard focus.
    const { violations } = await new AxeBuilder({ page: this.page })
      .exclude('[aria-hidden="true"]')
      .disableRules("scrollable-region-focusable")
      .setLegacyMode()
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => ({ id, html: nodes[0].html, summary: nodes[0].failureSummary }));
    expect.soft(seriousViolations, `accessibility violations on screen "${name}"`).toEqual([]);
  }
}
