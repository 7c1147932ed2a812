jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// The test renderer has no native views, so every open sheet would warn about a missing handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// Jest has no GL context.
jest.mock('../src/components/demonstration/LazyDemonstrationCanvas', () => ({
  LazyDemonstrationCanvas: 'DemonstrationCanvas',
}));
