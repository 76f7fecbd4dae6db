const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@tamagui",
  "@shopify/flash-list",
];

const NODE_TEST_DIRECTORIES = [
  "<rootDir>/src/domain/",
  "<rootDir>/test/reference-cases/",
  "<rootDir>/test/native-config/",
];

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "domain",
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      moduleNameMapper,
    },
    createPlatformProject("ios", ["src", "test", "dev"]),
    // Features have no platform branches, so Android repeats only the layers that do, and acceptance.
    createPlatformProject("android", [
      "src/shell",
      "src/core/services",
      "src/shared",
      "test/acceptance",
    ]),
  ],
};
