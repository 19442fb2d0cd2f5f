const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Installing expo-notifications adds the push entitlement, which local reminders do not need. List this plugin
 * before that one: changes to a file run in reverse order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
