// Neither UTC nor Bangkok, so a screen that reads the phone's time zone fails its test.
process.env.TZ = 'America/Los_Angeles';

function createProject(platform) {
  // The caller makes babel-preset-expo compile as Metro does.
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/tests'],
    testMatch: ['<rootDir>/{mobile,tests/acceptance}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/mobile/testing/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/$1',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./mobile/babel.config.js'), caller }],
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/check-mysql.ts',
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
