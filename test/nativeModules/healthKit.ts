/** Import this before the HealthKit library, which creates its Nitro objects when it loads. */
import type { Core, Workouts } from '@kingstinct/react-native-healthkit/modules';

type HealthKitModule = typeof Core & typeof Workouts;

const methodsByName = new Map<string | symbol, jest.Mock>();

/** The library binds every method of every object on import, so any name yields a mock. */
const mockHealthKit = new Proxy({} as jest.Mocked<HealthKitModule>, {
  get(_, name) {
    if (!methodsByName.has(name)) methodsByName.set(name, jest.fn());
    return methodsByName.get(name);
  },
});

jest.mock('@kingstinct/react-native-healthkit/modules', () => new Proxy({}, { get: () => mockHealthKit }));

export const nativeHealthKit = mockHealthKit;
