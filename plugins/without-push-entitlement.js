const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the `aps-environment` entitlement that expo-notifications adds. Local notifications do
 * not need it. Mods run in reverse order of registration, so register this one before that plugin.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

module.exports = { withoutPushEntitlement };
