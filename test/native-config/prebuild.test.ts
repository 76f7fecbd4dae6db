import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.js", "package.json", "plugins", "assets/brand"];
const PREBUILD_TIMEOUT_MS = 180_000;

let outputDirectory;
let manifest;

function getOutputPath(relativePath) {
  return path.join(outputDirectory, relativePath);
}

/** Returns the file's XML without the whitespace between elements. */
function readPlist(fileName) {
  return readFileSync(getOutputPath(`ios/Lakhwise/${fileName}`), "utf8").replace(/>\s+</g, "><");
}

function listPermissions({ isBlocked }) {
  return manifest["uses-permission"]
    .filter((element) => (element.$["tools:node"] === "remove") === isBlocked)
    .map((element) => element.$["android:name"]);
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "lakhwise-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), getOutputPath(input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), getOutputPath("node_modules"), "junction");

  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: outputDirectory,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      RELEASE_BUILD: "1",
      FEEDBACK_EMAIL: "owner@example.com",
    },
    stdio: "pipe",
    timeout: PREBUILD_TIMEOUT_MS,
  });

  const manifestPath = getOutputPath("android/app/src/main/AndroidManifest.xml");
  manifest = (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

describe("Android", () => {
  it("sets the application id", () => {
    const buildScript = readFileSync(getOutputPath("android/app/build.gradle"), "utf8");

    expect(buildScript).toContain("applicationId 'app.lakhwise'");
  });

  it("requests only the permissions in use", () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  it.each([
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.ACCESS_WIFI_STATE",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("blocks a dependency's %s from the merged manifest", (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it("enables Auto Backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("true");
  });

  it("declares the mailto query", () => {
    expect(manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      data: [{ $: { "android:scheme": "mailto" } }],
    });
  });

  it("disables over-the-air updates", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
  });

  it.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("generates %s", (imagePath) => {
    expect(existsSync(getOutputPath(`android/app/src/main/res/${imagePath}`))).toBe(true);
  });
});

describe("iOS", () => {
  it("sets the bundle identifier", () => {
    const project = readFileSync(getOutputPath("ios/Lakhwise.xcodeproj/project.pbxproj"), "utf8");

    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.lakhwise"?;/);
  });

  it("has no entitlements, including push", () => {
    expect(readPlist("Lakhwise.entitlements")).toContain('<plist version="1.0"><dict/></plist>');
  });

  it("declares no protected resource", () => {
    expect(readPlist("Info.plist")).not.toContain("UsageDescription");
  });

  it("includes AsyncStorage in device backups", () => {
    expect(readPlist("Info.plist")).toContain(
      "<key>RCTAsyncStorageExcludeFromBackup</key><false/>",
    );
  });

  it("declares the mailto query", () => {
    expect(readPlist("Info.plist")).toContain(
      "<key>LSApplicationQueriesSchemes</key><array><string>mailto</string></array>",
    );
  });

  it("disables over-the-air updates", () => {
    expect(readPlist("Supporting/Expo.plist")).toContain("<key>EXUpdatesEnabled</key><false/>");
  });

  it.each([
    "AppIcon.appiconset/App-Icon-1024x1024@1x.png",
    "SplashScreenLogo.imageset/image@3x.png",
    "SplashScreenLogo.imageset/dark_image@3x.png",
  ])("generates %s", (imagePath) => {
    expect(existsSync(getOutputPath(`ios/Lakhwise/Images.xcassets/${imagePath}`))).toBe(true);
  });
});

it("raises the AsyncStorage size limit in gradle.properties", () => {
  const properties = readFileSync(getOutputPath("android/gradle.properties"), "utf8");

  expect(properties).toContain("AsyncStorage_db_size_in_MB=64");
});
