function loadAppConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return jest.requireActual("../../app.config");
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.dontMock("../../package.json");
  jest.resetModules();
});

it.each([undefined, "", "  "])("fails a release build when FEEDBACK_EMAIL=%p", (address) => {
  expect(() => loadAppConfig({ RELEASE_BUILD: "1", FEEDBACK_EMAIL: address })).toThrow(
    "FEEDBACK_EMAIL is required when RELEASE_BUILD=1",
  );
});

it("embeds the trimmed FEEDBACK_EMAIL in a release build", () => {
  const config = loadAppConfig({ RELEASE_BUILD: "1", FEEDBACK_EMAIL: " owner@example.com\n" });

  expect(config.extra.feedbackAddress).toBe("owner@example.com");
});

it("rejects a FEEDBACK_EMAIL that is not an email address", () => {
  expect(() => loadAppConfig({ FEEDBACK_EMAIL: "owner" })).toThrow(
    'FEEDBACK_EMAIL="owner" is not an email address.',
  );
});

it.each([{}, { RELEASE_BUILD: "0" }, { NODE_ENV: "production" }, { CI: "true" }])(
  "does not require FEEDBACK_EMAIL in the environment %j",
  (environment) => {
    expect(loadAppConfig(environment).extra.feedbackAddress).toBeUndefined();
  },
);

it("derives every store version from package.json", () => {
  jest.doMock("../../package.json", () => ({ version: "1.12.3" }));

  expect(loadAppConfig({})).toMatchObject({
    version: "1.12.3",
    ios: { buildNumber: "1.12.3" },
    android: { versionCode: 1012003 },
  });
});
