// Renders every PNG in assets/brand/ from mark.svg. Run with `npm run icons`.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { getChromiumPath } = require("./chromium-path");

const MARK_PATH = require.resolve("../assets/brand/mark.svg");

const TILE_CSS = "main { background: #0B3B47 }";
const MONOCHROME_CSS = "path { stroke: #FFFFFF }";
const LIGHT_THEME_CSS = "#rupee { stroke: #0B3B47 } #tick { stroke: #3CC596 }";

/** `size` is in pixels. `markScale` is the diameter of the mark as a fraction of `size`. */
const IMAGES = [
  { fileName: "icon.png", size: 1024, markScale: 0.74, css: TILE_CSS },
  // Launchers show the central 72/108 of an adaptive icon, so 0.49 matches the 0.74 above.
  { fileName: "adaptive-icon.png", size: 432, markScale: 0.49 },
  { fileName: "monochrome-icon.png", size: 432, markScale: 0.49, css: MONOCHROME_CSS },
  { fileName: "notification-icon.png", size: 96, markScale: 1, css: MONOCHROME_CSS },
  {
    fileName: "favicon.png",
    size: 48,
    markScale: 0.84,
    css: `${TILE_CSS} main { border-radius: 22% }`,
  },
  { fileName: "splash-light.png", size: 576, markScale: 1, css: LIGHT_THEME_CSS },
  { fileName: "splash-dark.png", size: 576, markScale: 1 },
];

async function renderIcons() {
  const markSvg = readFileSync(MARK_PATH, "utf8");
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage();

  for (const { fileName, size, markScale, css = "" } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        main { position: fixed; inset: 0; display: grid; place-items: center }
        svg { width: ${size * markScale}px }
        ${css}
      </style>
      <main>${markSvg}</main>
    `);
    const outputPath = path.join(path.dirname(MARK_PATH), fileName);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }

  await browser.close();
}

renderIcons();
