const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// Listed first in app.config.ts, because the first plugin's changes are applied last.
module.exports = function trimPermissions(config) {
  // ble-plx declares location again, up to Android 11 only, which clashes with expo-location's.
  const withOneLocation = withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest['uses-permission-sdk-23'];
    return mod;
  });
  // Notifications are local, so the app needs no push entitlement.
  return withEntitlementsPlist(withOneLocation, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
