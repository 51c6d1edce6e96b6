const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: require('node:path').dirname(require.resolve('../../package.json')),
  roots: ['<rootDir>/test/app', '<rootDir>/apps/mobile/src'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@reduxjs|react-redux|immer|d3-|internmap|suncalc))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
