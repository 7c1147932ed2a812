const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@formatjs',
  '@kingstinct',
  'lottie-react-native',
  'lucide-react-native',
  'nanoid',
  'three',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/scripts', '<rootDir>/plugins'],
  // Reading a global through Jest's sandbox is slow, and the geometry code calls Math on every frame.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
    'node_modules/@react-native/babel-preset/',
    'node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

/** Code that imports no React Native behaves the same on both platforms, so it runs once. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/{src/domain,scripts,plugins}/**/*.test.ts'],
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts?(x)'],
  // A test named *.ios.test.ts or *.android.test.ts runs only on that platform.
  testPathIgnorePatterns: ['<rootDir>/src/domain/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver',
  // Metro resolves these packages' src directories; their CommonJS builds break worklet closures.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
}));

module.exports = { projects: [nodeProject, ...platformProjects], testTimeout: 60_000 };
