import { createHealthKitSource } from '@/src/services/health/healthKit/createHealthKitSource';
import { resetHealthKit } from '@/tests/support/healthKitStandIn';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  ...jest.requireActual('@/tests/support/healthKitStandIn').native,
}));

/** The adapter under test. Each test gets a new one, over an empty store. */
export let health;

beforeEach(() => {
  resetHealthKit();
  health = createHealthKitSource();
});
