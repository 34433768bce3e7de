const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// Listed first in app.config.ts, because the first plugin's changes are applied last.
module.exports = function trimPermissions(config) {
  // ble-plx and RxAndroidBle under it declare location again, which clashes with expo-location's.
  // Leaving theirs out is not enough, as the build merges a library's manifest back in.
  const withOneLocation = withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-permission-sdk-23'] = ['COARSE', 'FINE'].map(accuracy => (
      { $: { 'android:name': `android.permission.ACCESS_${accuracy}_LOCATION`, 'tools:node': 'remove' } }
    ));
    return mod;
  });
  // Notifications are local, so the app needs no push entitlement.
  return withEntitlementsPlist(withOneLocation, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
