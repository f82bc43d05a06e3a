import { screen } from '@testing-library/react-native';

import { performAccessibilityAction } from './homeScreens';

export function openRunReport() {
  return performAccessibilityAction('run-row-five-km', 'export');
}

export async function openPeriodReport() {
  await screen.findByTestId('run-row-five-km');
  await performAccessibilityAction('period-summary', 'export');
}
