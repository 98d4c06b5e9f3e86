import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications adds. Local notifications need none. */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, entitlementsConfig => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;
