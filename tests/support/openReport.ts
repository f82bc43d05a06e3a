import { fireEvent, screen } from '@testing-library/react-native';

const EXPORT_ACTION = { nativeEvent: { actionName: 'export' } };

export async function openRunReport(workoutId = 'five-km') {
  fireEvent(
    await screen.findByTestId(`run-row-${workoutId}`),
    'accessibilityAction',
    EXPORT_ACTION,
  );
}

export async function openPeriodReport() {
  await screen.findAllByTestId(/^run-row-/);
  fireEvent(screen.getByTestId('period-summary'), 'accessibilityAction', EXPORT_ACTION);
}
