import { waitFor } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/renderApp';

test('hides the splash screen once the first screen is ready', async () => {
  const { system } = await renderApp();

  await waitFor(() => expect(system.hideSplashScreen).toHaveBeenCalled());
});

test('deletes the files that earlier launches generated', async () => {
  const { system } = await renderApp();

  expect(system.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
