import type { ExportedConfig } from 'expo/config-plugins';

import withAndroidAccentColor from './withAndroidAccentColor';
import withAsyncStorageLimit from './withAsyncStorageLimit';
import withoutIosBackup from './withoutIosBackup';

// `npm run check:native-config` checks the generated projects. These tests cover the accent colour
// and the input that a clean prebuild does not produce: a second run and a changed template.

const APP_DELEGATE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
  }`;

const createConfig = (): ExportedConfig => ({ name: 'Test', slug: 'test' });

async function runMod(config, platform: string, modName: string, modResults: unknown) {
  const result = await config.mods[platform][modName]({ ...config, modResults, modRequest: {} });
  return result.modResults;
}

describe('withoutIosBackup', () => {
  const runAppDelegateMod = (contents: string) =>
    runMod(withoutIosBackup(createConfig()), 'ios', 'appDelegate', { contents });

  it('inserts its code once when run twice', async () => {
    const firstResult = await runAppDelegateMod(APP_DELEGATE);
    const secondResult = await runAppDelegateMod(firstResult.contents);
    expect(secondResult.contents.match(/isExcludedFromBackup/g)).toHaveLength(1);
  });

  it('throws when the AppDelegate has no anchor line', async () => {
    await expect(runAppDelegateMod('class AppDelegate {}')).rejects.toThrow('Failed to match');
  });
});

describe('withAsyncStorageLimit', () => {
  it('replaces an existing limit', async () => {
    const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
    const config = withAsyncStorageLimit(createConfig(), { sizeInMegabytes: 512 });
    expect(await runMod(config, 'android', 'gradleProperties', [property])).toEqual([
      { ...property, value: '512' },
    ]);
  });
});

describe('withAndroidAccentColor', () => {
  const createAccentConfig = () =>
    withAndroidAccentColor(createConfig(), { light: '#111111', dark: '#EEEEEE' });

  it.each([
    ['colors', '#111111'],
    ['colorsNight', '#EEEEEE'],
  ])('defines the colour in %s', async (modName, expectedColor) => {
    const { resources } = await runMod(createAccentConfig(), 'android', modName, { resources: {} });
    expect(resources.color).toEqual([{ $: { name: 'colorAccent' }, _: expectedColor }]);
  });

  it('references the colour from the app theme', async () => {
    const { resources } = await runMod(createAccentConfig(), 'android', 'styles', {
      resources: {},
    });
    expect(resources.style).toMatchObject([
      { $: { name: 'AppTheme' }, item: [{ $: { name: 'colorAccent' }, _: '@color/colorAccent' }] },
    ]);
  });
});
