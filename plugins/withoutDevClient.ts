import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Prebuild applies expo-dev-client's plugin whenever the package is installed, even if it is not
 * linked. That plugin adds local-network keys to Info.plist and an `exp+` URL scheme. It runs once
 * per name, so this empty plugin replaces it. The development build in dev/ omits this one.
 */
export default createRunOncePlugin((config) => config, 'expo-dev-client');
