import Constants from "expo-constants";

import { getApplicationId, getConfiguredFeedbackAddress } from "./build-settings";

jest.mock("expo-constants", () => ({ expoConfig: null }));

it("returns the feedback address from the app config", () => {
  Constants.expoConfig = { extra: { feedbackAddress: "owner@example.com" } };

  expect(getConfiguredFeedbackAddress()).toBe("owner@example.com");
});

it("returns null when the app config has no feedback address", () => {
  Constants.expoConfig = { extra: {} };

  expect(getConfiguredFeedbackAddress()).toBeNull();
});

it("throws when the app config has no application id", () => {
  Constants.expoConfig = {};

  expect(getApplicationId).toThrow("android.package is undefined");
});
