import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

const withDataExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclusions = {
        exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: join(platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': [exclusions],
            'device-transfer': [exclusions],
          },
        },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from cloud backup and device-to-device transfer. `allowBackup` alone is
 * not enough: from Android 12 it does not disable device transfer.
 */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withDataExtractionRules(withBackupAttributes(config));

export default withoutAndroidBackup;
