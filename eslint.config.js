const { readdirSync } = require("node:fs");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Highest first. A layer may import only the layers after it. */
const LAYERS = ["shell", "features", "core", "shared", "domain"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports point down: ${LAYERS.join(" > ")}.`,
}));

const features = readdirSync("src/features");
const featureZones = features.map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`, ...features.map((otherFeature) => `./${otherFeature}/index.ts`)],
  message: "Import another feature through its index.ts.",
}));

const toolingZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./test"],
  message: "Production code must not import dev/ or test/.",
};

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "coverage", "test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "max-depth": ["error", 3],
      "max-lines": ["error", 300],
      "max-params": ["error", 4],
      "no-nested-ternary": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // The compiler reports these.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      complexity: ["error", 14],
      "max-lines-per-function": ["error", { max: 90, skipBlankLines: true, skipComments: true }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, toolingZone] },
      ],
    },
  },
  { files: ["dev/dev-app.tsx"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "@react-*", "expo*", "@expo*", "@tamagui/*", "zustand"] },
      ],
    },
  },
]);
