import Constants from "expo-constants";

/** The `FEEDBACK_EMAIL` build setting, or `null` in a build that was made without it. */
export function getConfiguredFeedbackAddress(): string | null {
  return Constants.expoConfig?.extra?.feedbackAddress ?? null;
}

/** The Android package name, which is also the iOS bundle identifier. */
export function getApplicationId(): string {
  const applicationId = Constants.expoConfig?.android?.package;
  if (applicationId === undefined) {
    throw new Error("android.package is undefined in the embedded app config");
  }
  return applicationId;
}
