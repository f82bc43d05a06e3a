import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';

import { createTestServices } from './createTestServices';

/** Renders the whole app. Render it again with the same `services` to simulate a restart. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await act(async () => undefined);
  return services;
}

async function emitAppState(state) {
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(state);
    }
  });
}

export async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
}
