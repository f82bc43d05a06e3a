import { Platform } from 'react-native';

import { createHealthSource } from '@/src/services/health/createHealthSource';

// The package's iOS entry creates native objects on import.
jest.mock('@kingstinct/react-native-healthkit', () => ({}));

test("the adapter is that of the platform's health store", () => {
  const expectedKind = { ios: 'healthKit', android: 'healthConnect' }[Platform.OS];
  expect(createHealthSource().kind).toBe(expectedKind);
});
