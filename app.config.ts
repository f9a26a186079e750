import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.kintsugiledger.mobile';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const BACKGROUND_COLORS = { light: '#F7F5F0', dark: '#0B0B0C' };
const ACCENT_COLORS = { light: '#7E5E22', dark: '#D9BE7E' };
/** Android uses one notification colour in both themes. */
const NOTIFICATION_COLOR = '#C9A54E';

/** The required-reason APIs that React Native, AsyncStorage and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Kintsugi Repair Ledger',
  slug: 'kintsugi-repair-ledger',
  version,
  scheme: 'kintsugi-ledger',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  primaryColor: ACCENT_COLORS.light,
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: false },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLORS.dark,
    },
    // Dependencies declare these for advertising, push and install attribution.
    blockedPermissions: [
      'com.google.android.gms.permission.AD_ID',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },

  plugins: [
    // Must precede expo-notifications, whose entitlement it removes.
    './plugins/withoutPushEntitlement',
    './plugins/withoutIosBackup',
    './plugins/withoutAndroidBackup',
    [
      './plugins/withoutReleasePermissions',
      { permissions: ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'] },
    ],
    ['./plugins/withAsyncStorageLimit', { sizeInMegabytes: 512 }],
    ['./plugins/withLauncherLabel', { label: 'Kintsugi' }],
    ['./plugins/withAndroidAccentColor', ACCENT_COLORS],
    ['expo-router', { root: './src/app' }],
    // The text is English only, so the layout is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: NOTIFICATION_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Take photos of a piece and each step of its repair. They stay on this device.',
        photosPermission:
          'Choose photos of a piece and each step of its repair. They stay on this device.',
        microphonePermission: false,
      },
    ],
    [
      'expo-tracking-transparency',
      {
        userTrackingPermission:
          'Kintsugi does not track you. Your ledger stays on this device, and the app works the same whichever you choose.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/icons/splash.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
