import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement and the Live Activities keys, which expo-widgets always adds.
 * List it before expo-widgets: the mods of an earlier plugin run later.
 */
const withoutPushCapabilities: ConfigPlugin = (config) => {
  const configWithoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutEntitlement, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};

export default withoutPushCapabilities;
