import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/createTestServices';
import { advanceTime, pressButton } from '@/tests/support/homeScreens';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const launchWith = (healthState) =>
  renderApp(createTestServices({ access: 'notRequested', ...healthState }));

async function denyAccess(kind = 'healthConnect') {
  const { health } = await launchWith({ kind, accessAfterRequest: 'denied' });
  await pressButton('Connect health data');
  await screen.findByText('Health access is off');
  return health;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['healthKit', /Open the Health app/],
  ['healthConnect', /Open Health Connect and tap App permissions/],
])('acceptance check 1: denying %s access shows instructions and Retry', async (kind, step) => {
  await denyAccess(kind);

  expect(screen.getByText(step)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('granting access leads to Workouts', async () => {
  await launchWith();

  await pressButton('Connect health data');

  expect(await screen.findByTestId('run-row-five-km')).toBeOnTheScreen();
});

test('repeated taps on Connect open one prompt', async () => {
  const { health } = await launchWith();
  const requestAccess = jest.spyOn(health, 'requestAccess');
  const button = await screen.findByRole('button', { name: 'Connect health data' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByTestId('run-row-five-km');

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

test('the privacy statement opens before access is granted', async () => {
  await launchWith();

  await pressButton('Privacy statement');

  expect(await screen.findByText('What Runprint reads')).toBeOnTheScreen();
});

test('access granted in the system settings is noticed on return', async () => {
  const health = await denyAccess();

  health.state.access = 'granted';
  await returnToForeground();

  expect(await screen.findByTestId('run-row-five-km')).toBeOnTheScreen();
});

test('the denied steps stay when a recheck reports notRequested', async () => {
  const health = await denyAccess();

  health.state.access = 'notRequested';
  await returnToForeground();
  await advanceTime(1000);

  expect(screen.getByText('Health access is off')).toBeOnTheScreen();
});

test('a Retry that changes nothing says so', async () => {
  await denyAccess();

  await pressButton('Retry');

  expect(await screen.findByText('Runprint still cannot read your runs.')).toBeOnTheScreen();
});

test('a settings page that cannot be opened is reported', async () => {
  const health = await denyAccess();
  jest.spyOn(health, 'openSettings').mockRejectedValue(new Error('No activity found'));

  await pressButton('Open Health Connect');

  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test('a required update links to the store', async () => {
  const { health } = await launchWith({ kind: 'healthConnect', access: 'updateRequired' });
  const openSettings = jest.spyOn(health, 'openSettings');

  await pressButton('Open Google Play');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an unavailable store offers no settings link', async () => {
  await launchWith({ access: 'unavailable' });

  expect(await screen.findByText('Apple Health is not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});

test('Retry recovers from a failed access check', async () => {
  const services = createTestServices();
  jest.spyOn(services.health, 'getAccess').mockRejectedValue(new Error('Service disconnected'));
  await renderApp(services);
  await screen.findByText('Apple Health did not answer');

  await pressButton('Retry');

  expect(await screen.findByTestId('run-row-five-km')).toBeOnTheScreen();
});

test('a failed request is reported', async () => {
  const { health } = await launchWith();
  jest.spyOn(health, 'requestAccess').mockRejectedValue(new Error('Service disconnected'));

  await pressButton('Connect health data');

  expect(await screen.findByText('Apple Health did not answer')).toBeOnTheScreen();
});
