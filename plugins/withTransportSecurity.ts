import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readTransportSettings, type TransportSettings } from './transportSettings';

const RESOURCE_NAME = 'network_security_config';

const withIosPins: ConfigPlugin<TransportSettings> = (config, { hostname, pins }) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSPinnedDomains: {
        [hostname]: { NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })) },
      },
    };
    return plistConfig;
  });

const withAndroidPinSet: ConfigPlugin<TransportSettings> = (config, { hostname, pins }) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { platformProjectRoot } = androidConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
        xml: {
          'network-security-config': {
            'base-config': { $: { cleartextTrafficPermitted: 'false' } },
            'domain-config': {
              domain: { $: { includeSubdomains: 'false' }, _: hostname },
              // No `expiration`: after that date Android would accept any key.
              'pin-set': { pin: pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
            },
          },
        },
      });
      return androidConfig;
    },
  ]);

const withAndroidNetworkConfig: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifestConfig;
  });

/**
 * Pins the API's public key and turns cleartext off, in the operating system, so that both hold for every
 * HTTP client in the app. Expo evaluates plugins for `export` too, so invalid settings fail every build.
 */
const withTransportSecurity: ConfigPlugin = (config) => {
  const settings = readTransportSettings(process.env);
  return withAndroidNetworkConfig(withAndroidPinSet(withIosPins(config, settings), settings));
};

export default withTransportSecurity;
