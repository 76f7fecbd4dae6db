const { withAndroidManifest } = require("expo/config-plugins");

/**
 * Declares the `mailto:` intent in `<queries>`. Without it, `canOpenURL` is false on Android 11+.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withMailtoQuery = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { queries } = manifestConfig.modResults.manifest;
    const isDeclared = queries
      .flatMap((query) => query.intent ?? [])
      .some((intent) => intent.data?.[0].$["android:scheme"] === "mailto");
    if (!isDeclared) {
      queries.push({
        intent: [
          {
            action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
            data: [{ $: { "android:scheme": "mailto" } }],
          },
        ],
      });
    }
    return manifestConfig;
  });

module.exports = { withMailtoQuery };
