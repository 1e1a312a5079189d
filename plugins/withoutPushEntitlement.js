const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds aps-environment, which local notifications do not need.
// Mods run in reverse order of registration, so this plugin is first in app.json.
const withoutPushEntitlement = (config) =>
    withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults["aps-environment"];
        return entitlementsConfig;
    });

module.exports = withoutPushEntitlement;
