import { screen, waitFor } from '@testing-library/react-native';

import { SPLASH_TIMEOUT_MS } from '@/src/components/layout/LaunchProgress';
import { HEALTH_READ_TIMEOUT_MS } from '@/src/features/health/withReadTimeout';
import { createTestServices } from '@/tests/support/createTestServices';
import { advanceTime } from '@/tests/support/homeScreens';
import { renderApp } from '@/tests/support/renderApp';

test('hides the splash screen once the first screen is ready', async () => {
  const { system } = await renderApp();

  await waitFor(() => expect(system.hideSplashScreen).toHaveBeenCalled());
});

test('deletes the files that earlier launches generated', async () => {
  const { system } = await renderApp();

  expect(system.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

describe('an access check that does not answer', () => {
  async function launchWithPendingCheck() {
    jest.useFakeTimers();
    const services = createTestServices();
    services.health.getAccess = () => new Promise(() => undefined);
    await renderApp(services);
    await screen.findByText('Connecting to Apple Health');
    return services;
  }

  test('replaces the splash screen with a progress message', async () => {
    const { system } = await launchWithPendingCheck();
    expect(system.hideSplashScreen).not.toHaveBeenCalled();

    await advanceTime(SPLASH_TIMEOUT_MS);

    expect(system.hideSplashScreen).toHaveBeenCalled();
  });

  test('ends in an error with Retry', async () => {
    await launchWithPendingCheck();

    await advanceTime(HEALTH_READ_TIMEOUT_MS);

    expect(await screen.findByText('Apple Health did not answer')).toBeOnTheScreen();
  });
});
