module.exports = {
  name: 'Kintsugi Repair Ledger',
  slug: 'kintsugi-repair-ledger-preview',
  scheme: 'kintsugi-ledger',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
