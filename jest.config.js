// A zone with daylight saving time, so that date tests cover the clock changes on every machine.
process.env.TZ = 'Europe/Berlin';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/dist|dist|output|android|ios)/'],
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignoredPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    // FlashList is published as ES modules.
    transformIgnorePatterns: [
      ignoredPackages.replace('(?!(', '(?!(@shopify/flash-list|'),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts', '<rootDir>/test/failOnConsole.ts'],
  };
}

module.exports = {
  // With a cold cache, the first screen test also compiles every route.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
