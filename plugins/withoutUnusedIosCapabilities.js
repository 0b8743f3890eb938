const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement and the Live Activity keys, which library plugins add unconditionally.
 * List it first in app.json: mods run in the reverse order of their plugins.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
