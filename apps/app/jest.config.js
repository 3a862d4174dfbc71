/** Packages that ship only ES modules, which Jest cannot load as they are. */
const ES_MODULES =
  '@lingui|@messageformat|@formatjs|lucide-react-native|uuid|fractional-indexing|ical.js|saxen|@exodus|@noble|@scure|p-limit|yocto-queue';

/** Paths, since a pattern would not reach Jest's workers. */
const PACKAGES = [`${__dirname}/node_modules`, `${__dirname}/../../node_modules`];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...otherSkipped] = preset.transformIgnorePatterns;
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  const babel = [
    'babel-jest',
    {
      caller,
      configFile: require.resolve('./babel.config.js'),
      plugins: ['@babel/plugin-transform-dynamic-import'],
      // As in Metro, a package's module runs when it is first used. Most are then never compiled, nor run at each launch.
      overrides: [{ include: PACKAGES, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // Only the clock is faked. Clearing a fake immediate with the real function stalls Node's event loop for good.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel, '\\.po$': '<rootDir>/tests/support/po-transformer.js' },
    transformIgnorePatterns: [packagesToSkip.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherSkipped],
  };
}

// With a cold cache, the first test to start the app also compiles React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, maxWorkers: 2 };
