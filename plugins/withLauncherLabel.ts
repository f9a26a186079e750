import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Sets the text under the app icon, leaving `name` as the app's full name. */
const withLauncherLabel: ConfigPlugin<{ label: string }> = (config, { label }) => {
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleDisplayName = label;
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$['android:label'] = label;
    return modConfig;
  });
};

export default withLauncherLabel;
