import { screen, waitFor } from '@testing-library/react-native';

import { performAccessibilityAction } from './homeScreens';

const FIXED_ROUTE_COUNT = 3;

/** Waits until the list of the fixed runs has stopped changing. */
export function waitForRunList() {
  return waitFor(() =>
    expect(screen.getAllByTestId('route-thumbnail')).toHaveLength(FIXED_ROUTE_COUNT),
  );
}

export async function openRunReport() {
  await waitForRunList();
  await performAccessibilityAction('run-row-five-km', 'export');
}

export async function openPeriodReport() {
  await waitForRunList();
  await performAccessibilityAction('period-summary', 'export');
}
