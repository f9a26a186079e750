/**
 * Checks the native configuration that app.config.ts generates. Needs no network, Xcode or Android
 * SDK. Introspection skips the mods that write files, so those are checked in a temporary prebuild.
 */
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, XML, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

interface ModResults {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: {
    manifest: AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
}

const PROJECT_ROOT = join(__dirname, '..');

function runExpo(projectRoot: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function listPermissions({ manifest }: AndroidManifest, state: 'declared' | 'removed'): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name'])
    .sort();
}

const config: ExpoConfig & { _internal: { modResults: ModResults } } = JSON.parse(
  runExpo(PROJECT_ROOT, ['config', '--type', 'introspect', '--json']),
);
const { ios, android } = config._internal.modResults;

describe('introspected iOS configuration', () => {
  it('shows "Kintsugi" under the icon', () => {
    assert.equal(ios.infoPlist.CFBundleDisplayName, 'Kintsugi');
  });

  it('follows the system appearance', () => {
    assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
  });

  it('has no entitlements, including push', () => {
    assert.deepEqual(ios.entitlements, {});
  });

  it('has no background modes', () => {
    assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  });

  it('can request only the camera, photos and tracking', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSUserTrackingUsageDescription',
    ]);
  });

  it("explains each permission in the app's own words", () => {
    assert.match(String(ios.infoPlist.NSCameraUsageDescription), /repair/);
    assert.match(String(ios.infoPlist.NSPhotoLibraryUsageDescription), /repair/);
    assert.match(String(ios.infoPlist.NSUserTrackingUsageDescription), /does not track/);
  });

  it("keeps AsyncStorage's default exclusion from backups", () => {
    assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, undefined);
  });
});

describe('introspected Android configuration', () => {
  it('shows "Kintsugi" under the icon', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
    assert.equal(activity.$['android:label'], 'Kintsugi');
  });

  it('declares only the expected permissions in the main manifest', () => {
    assert.deepEqual(listPermissions(android.manifest, 'declared'), [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the microphone, push, install referrer and advertising id permissions', () => {
    assert.deepEqual(listPermissions(android.manifest, 'removed'), [
      'android.permission.RECORD_AUDIO',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ]);
  });

  it('disables backup and references the data extraction rules', () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
    assert.equal($['android:allowBackup'], 'false');
    assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    const values = android.gradleProperties.flatMap((item) =>
      item.type === 'property' && item.key === 'AsyncStorage_db_size_in_MB' ? [item.value] : [],
    );
    assert.deepEqual(values, ['512']);
  });
});

describe('prebuild output', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'kintsugi-prebuild-'));
  const iosDirectory = join(outputDirectory, 'ios/KintsugiRepairLedger');
  const androidDirectory = join(outputDirectory, 'android/app/src');

  before(() => {
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
      cpSync(join(PROJECT_ROOT, name), join(outputDirectory, name), { recursive: true });
    }
    symlinkSync(
      join(PROJECT_ROOT, 'node_modules'),
      join(outputDirectory, 'node_modules'),
      'junction',
    );
    const templatePath = join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
    runExpo(outputDirectory, ['prebuild', '--no-install', '--template', templatePath]);
  });

  after(() => rmSync(outputDirectory, { recursive: true }));

  it('removes INTERNET and SYSTEM_ALERT_WINDOW from the Android release build', async () => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(androidDirectory, 'release/AndroidManifest.xml'),
    );
    assert.deepEqual(listPermissions(manifest, 'removed'), [
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('excludes every Android storage domain from cloud backup and device transfer', async () => {
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    const rules = await XML.readXMLAsync({
      path: join(androidDirectory, 'main/res/xml/data_extraction_rules.xml'),
    });
    // The parser's objects have no prototype, which `deepEqual` would report as a difference.
    assert.deepEqual(structuredClone(rules), {
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });

  it('excludes the iOS document directory from backups before React Native starts', () => {
    assert.match(
      readFileSync(join(iosDirectory, 'AppDelegate.swift'), 'utf8'),
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('declares no tracking and no collected data in the privacy manifest', () => {
    const privacyManifest = readFileSync(join(iosDirectory, 'PrivacyInfo.xcprivacy'), 'utf8');
    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('generates the icons and splash images', () => {
    const expectedPaths = [
      join(iosDirectory, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
      join(iosDirectory, 'Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png'),
      join(androidDirectory, 'main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp'),
      join(androidDirectory, 'main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp'),
      join(androidDirectory, 'main/res/drawable-xxxhdpi/notification_icon.png'),
      join(androidDirectory, 'main/res/drawable-night-xxxhdpi/splashscreen_logo.png'),
    ];
    const missingPaths = expectedPaths.filter((path) => !existsSync(path));
    assert.deepEqual(missingPaths, []);
  });
});
