const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'marked',
  'github-slugger',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>', '<rootDir>/../dev'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
    moduleNameMapper: { '\\.svg$': 'react-native-svg', '\\.css$': '<rootDir>/testing/empty-stylesheet.ts' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache each worker transforms the whole app, so more workers than platforms only repeat that work.
  maxWorkers: 2,
  // A test that opens a deferred screen may have to wait for its transform.
  testTimeout: 180_000,
};
