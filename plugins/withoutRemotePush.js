const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds; reminders are local notifications.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
