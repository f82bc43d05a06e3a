import { getSourceName } from '@/src/services/health/healthConnect/sourceNames';

test.each([
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.acme.android.trail_runner', 'Acme Trail Runner'],
  ['io.pacer.pacer', 'Pacer'],
  ['android', 'Health Connect'],
  ['', 'Health Connect'],
])('the package %p is named %p', (packageName, expected) => {
  expect(getSourceName(packageName)).toBe(expected);
});
