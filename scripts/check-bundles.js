// Fails if a bundle from `npm run export:native` holds a module from dev/ or test/.
const assert = require("node:assert/strict");
const { readFileSync } = require("node:fs");

const TOOLING_SOURCE = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\./;

/** @param {string} path Relative to the export directory. */
function readExportedJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

const { fileMetadata } = readExportedJson("metadata.json");

for (const platform of ["android", "ios"]) {
  /** @type {string[]} */
  const sources = readExportedJson(`${fileMetadata[platform].bundle}.map`).sources;
  assert.ok(sources.includes("/index.ts"), `The ${platform} source map lacks /index.ts`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
