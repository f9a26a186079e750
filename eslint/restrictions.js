const HERMES_MESSAGE = 'Hermes lacks this API. Node has it, so tests would not fail.';
const NETWORK_MESSAGE = 'The app makes no network requests.';
const ENVIRONMENT_MESSAGE = 'src/ has no environment branches. Pass a service in instead.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const restrictedGlobals = [
  ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
  { name: '__DEV__', message: ENVIRONMENT_MESSAGE },
  { name: 'crypto', message: HERMES_MESSAGE },
  { name: 'Buffer', message: HERMES_MESSAGE },
];

const restrictedProperties = [
  ...[
    { property: 'toSorted' },
    { property: 'formatToParts' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'Segmenter' },
    { object: 'Intl', property: 'ListFormat' },
  ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ...[
    ...['globalThis', 'global', 'window'].flatMap((object) =>
      NETWORK_GLOBALS.map((property) => ({ object, property })),
    ),
    { property: 'sendBeacon' },
    { property: 'downloadFileAsync' },
    { property: 'getExpoPushTokenAsync' },
    { property: 'getDevicePushTokenAsync' },
  ].map((restriction) => ({ ...restriction, message: NETWORK_MESSAGE })),
  { object: 'process', property: 'env', message: ENVIRONMENT_MESSAGE },
];

const restrictedImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-notifications',
    importNames: ['getExpoPushTokenAsync', 'getDevicePushTokenAsync'],
    message: NETWORK_MESSAGE,
  },
];

// Metro does not tree-shake, so importing a package's index bundles the whole package.
const restrictedIndexImports = [
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/addDays.' },
  { name: 'date-fns/locale', message: 'Import by subpath, such as date-fns/locale/en-GB.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

const COLOR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|white|black|gr[ae]y|red|green|blue)$|^(rgb|hsl)a?\\(/i';

const restrictedStyleSyntax = [
  ...[`Literal[value=${COLOR_PATTERN}]`, `TemplateElement[value.raw=${COLOR_PATTERN}]`].map(
    (selector) => ({ selector, message: 'Take colours from src/theme.' }),
  ),
  {
    selector: 'Property[key.name="fontSize"] > Literal.value',
    message: 'Take text styles from src/theme.',
  },
];

module.exports = {
  restrictedGlobals,
  restrictedImports,
  restrictedIndexImports,
  restrictedProperties,
  restrictedStyleSyntax,
};
