import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

/**
 * Removes `permissions` from the Android release build only. `android.blockedPermissions` would
 * also remove them from debug builds, which need INTERNET to reach Metro.
 */
const withoutReleasePermissions: ConfigPlugin<{ permissions: string[] }> = (
  config,
  { permissions },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': permissions.map((permission) => ({
              $: { 'android:name': permission, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

export default withoutReleasePermissions;
