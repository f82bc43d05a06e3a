const { transform } = require('jest-expo/jest-preset');

// Date assertions need a fixed zone, and this one has daylight saving time.
process.env.TZ = 'Europe/Berlin';

const transformedPackages = [
  '.*react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gluestack-ui',
  'standard-navigation',
  'd3-',
  'internmap',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

// Metro compiles `import()` itself, and Jest cannot run it uncompiled.
const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
const scriptTransform = [
  babelJest,
  { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: { ...transform, '\\.[jt]sx?$': scriptTransform, '\\.mjs$': scriptTransform },
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The precompiled build logs a mixed-worklet error for every row; Metro also uses this path.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // A second copy of the library would give its gestures the same handler tags as the rows'.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', [
      '<rootDir>/tests/{unit,screens}/**/*.test.ts?(x)',
      '!**/*.android.test.*',
    ]),
    // `*.android.test.*` runs on Android only, `*.platforms.test.*` on both platforms.
    createProject('android', [
      '<rootDir>/tests/{unit,screens}/**/*.{android,platforms}.test.ts?(x)',
    ]),
  ],
};
