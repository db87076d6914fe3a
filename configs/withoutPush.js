const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * The reminder is local, but expo-notifications asks for push regardless.
 * Plugins act in reverse order, so this one is listed before it.
 */
module.exports = config =>
    withEntitlementsPlist(config, mod => {
        delete mod.modResults["aps-environment"];
        return mod;
    });
