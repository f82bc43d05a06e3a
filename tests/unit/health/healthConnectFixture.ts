import { createHealthConnectSource } from '@/src/services/health/healthConnect/createHealthConnectSource';
import { resetHealthConnect } from '@/tests/support/healthConnectStandIn';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  ...jest.requireActual('@/tests/support/healthConnectStandIn').native,
}));

/** The adapter under test. Each test gets a new one, over an empty store. */
export let health;

beforeEach(() => {
  resetHealthConnect();
  health = createHealthConnectSource();
});
