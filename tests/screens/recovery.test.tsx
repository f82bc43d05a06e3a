import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/createTestServices';
import { performAccessibilityAction, pressButton } from '@/tests/support/homeScreens';
import { renderApp } from '@/tests/support/renderApp';

function BrokenMap() {
  throw new Error('Render failed');
}

async function causeRenderError() {
  const services = createTestServices();
  await renderApp({ ...services, maps: { ...services.maps, RouteMap: BrokenMap } });
  await performAccessibilityAction('run-row-five-km', 'details');
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

test('a render error shows the recovery screen', async () => {
  await causeRenderError();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the recovery screen restarts the app on the list of runs', async () => {
  await causeRenderError();

  await pressButton('Restart Runprint');

  expect(await screen.findByTestId('run-row-five-km')).toBeOnTheScreen();
});

test('unreadable storage at launch shows the recovery screen, not the splash screen', async () => {
  const services = createTestServices();
  services.storage.getItem.mockRejectedValue(new Error('I/O error'));

  await renderApp(services);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(services.system.hideSplashScreen).toHaveBeenCalled();
});
