// @ts-check
// JavaScript, because dev/app.config.ts imports this file and Expo transpiles only the entry config.
const { z } = require("zod");

const { description, version } = require("./package.json");
const { BLOCKED_PERMISSIONS, USED_PERMISSIONS } = require("./plugins/android-permissions");
const { withMailtoQuery } = require("./plugins/with-mailto-query");
const { withStorageSize } = require("./plugins/with-storage-size");
const { withoutPushEntitlement } = require("./plugins/without-push-entitlement");

const APPLICATION_ID = "app.lakhwise";

// Copies of theme tokens, for native resources that show before JavaScript loads.
const COLORS = {
  background: "#F4F8FB",
  darkBackground: "#070B13",
  hero: "#0B3B47",
  primary: "#076F93",
};

/** @returns {string | undefined} */
function readFeedbackAddress() {
  const address = process.env.FEEDBACK_EMAIL?.trim();
  if (!address) {
    if (process.env.RELEASE_BUILD === "1") {
      throw new Error("FEEDBACK_EMAIL is required when RELEASE_BUILD=1. See docs/release.md.");
    }
    return undefined;
  }
  if (!z.email().safeParse(address).success) {
    throw new Error(`FEEDBACK_EMAIL="${address}" is not an email address.`);
  }
  return address;
}

/**
 * Google Play requires an integer that increases with each upload: 1.2.3 becomes 1002003.
 * @returns {number}
 */
function getVersionCode() {
  const [major, minor, patch] = version.split(".").map(Number);
  return major * 1_000_000 + minor * 1_000 + patch;
}

/** @type {import("expo/config").ExpoConfig} */
const config = {
  name: "Lakhwise",
  slug: "lakhwise",
  description,
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  primaryColor: COLORS.primary,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: version,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ["mailto"],
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: getVersionCode(),
    allowBackup: true,
    permissions: USED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/monochrome-icon.png",
      backgroundColor: COLORS.hero,
    },
  },
  web: { favicon: "./assets/brand/favicon.png" },
  plugins: [
    ["expo-notifications", { icon: "./assets/brand/notification-icon.png", color: COLORS.primary }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash-light.png",
        imageWidth: 144,
        backgroundColor: COLORS.background,
        dark: { image: "./assets/brand/splash-dark.png", backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
  extra: { feedbackAddress: readFeedbackAddress() },
};

// Local plugins are applied as functions, because a relative path in `plugins` resolves against the
// project root, which differs when dev/ extends this config.
module.exports = withStorageSize(withMailtoQuery(withoutPushEntitlement(config)));
