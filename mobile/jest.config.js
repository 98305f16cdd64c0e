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

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>', '<rootDir>/../dev'],
    testMatch: ['**/*.test.tsx'],
    // No result may depend on the machine's speed or on the date.
    fakeTimers: { enableGlobally: true, now: Date.UTC(2027, 0, 10, 12), doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
    moduleNameMapper: { '\\.svg$': 'react-native-svg', '\\.css$': '<rootDir>/testing/empty-stylesheet.ts' },
    // Metro passes the same flag for `experiments.reactCompiler`, so the tests run the code that the app runs.
    transform: { [SCRIPT_PATTERN]: [transformer, { caller: { ...options.caller, supportsReactCompiler: true } }] },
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
