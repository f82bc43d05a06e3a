import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { ReportPreviewScreen } from '@/app/ReportPreviewScreen';
import { WorkoutDetailScreen } from '@/app/WorkoutDetailScreen';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  advanceTime,
  buildFakeRun,
  getRowIds,
  performAccessibilityAction,
  pressButton,
  selectSegment,
  swipeLeft,
} from '@/tests/support/homeScreens';
import { renderApp } from '@/tests/support/renderApp';

// These tests end at the request that opens each screen.
jest.mock('@/app/ReportPreviewScreen', () => ({ ReportPreviewScreen: () => null }));
jest.mock('@/app/WorkoutDetailScreen', () => ({ WorkoutDetailScreen: () => null }));

const RUNS = [
  buildFakeRun('today', '2027-01-13T07:00'),
  buildFakeRun('last-week', '2027-01-05T07:00', { distanceM: 10_000, durationSec: 3300 }),
  buildFakeRun('last-year', '2026-12-20T07:00'),
];

async function launchWith(healthState = {}) {
  const services = await renderApp(createTestServices({ runs: RUNS, ...healthState }));
  await screen.findByTestId('period-summary');
  return services;
}

const getParams = (Screen) => screen.UNSAFE_getByType(Screen).props.route.params;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T12:00') }));

describe('the list', () => {
  test('acceptance check 2: without runs, it shows the empty message and zeros, and export is disabled', async () => {
    await launchWith({ runs: [] });

    await swipeLeft('period-summary');

    expect(screen.getByText('No runs in this period')).toBeOnTheScreen();
    expect(screen.getByTestId('period-summary')).toHaveTextContent(/^0\.0km.*Runs0Time0:00/);
    expect(screen.getByRole('button', { name: 'PDF of this period' })).toBeDisabled();
    expect(screen.getByText('No runs to export as a PDF')).toBeOnTheScreen();
  });

  test('acceptance check 3: a 5.00 km run in 25:00 shows a pace of 5:00 /km', async () => {
    await launchWith();

    expect(within(screen.getByTestId('run-row-today')).getByText('5:00 /km')).toBeOnTheScreen();
  });

  test('opens on the current month, newest first', async () => {
    await launchWith();

    expect(getRowIds()).toEqual(['today', 'last-week']);
  });

  test('is totalled in the summary', async () => {
    await launchWith();

    expect(screen.getByTestId('period-summary')).toHaveAccessibleName(
      '2 runs, 15.0 km, time 1:20:00, average pace 5:20 /km',
    );
  });

  test('shows icons only for the data that a run has', async () => {
    const overrides = { avgHeartRate: null, hasIntervals: true };
    await launchWith({ runs: [buildFakeRun('run', '2027-01-13T07:00', overrides)] });

    expect(screen.getByTestId('intervals-icon')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^(route|heart-rate)-icon$/)).toBeNull();
  });

  test('counts copies on both sides of a period boundary once, in the period of the richer one', async () => {
    const runs = [
      buildFakeRun('richer', '2026-12-31T23:59', { hasRoute: true }),
      buildFakeRun('copy', '2027-01-01T00:01', { sourceName: 'Phone' }),
    ];
    await launchWith({ runs });
    expect(getRowIds()).toEqual([]);

    await pressButton('Previous period');

    await waitFor(() => expect(getRowIds()).toEqual(['richer']));
  });
});

describe('the period', () => {
  async function pickRange(firstDay, lastDay, ...stepLabels) {
    selectSegment('Custom');
    await pressButton(lastDay);
    for (const label of stepLabels) await pressButton(label);
    await pressButton(firstDay);
  }

  test('can be the week', async () => {
    await launchWith();

    selectSegment('Week');

    await waitFor(() => expect(getRowIds()).toEqual(['today']));
  });

  test('cannot move into the future', async () => {
    await launchWith();

    expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  test('can be a custom range that includes both of its ends', async () => {
    await launchWith();

    await pickRange('Sunday 20 December 2026', 'Tuesday 5 January 2027', 'Previous month');
    await pressButton('Show runs');

    await waitFor(() => expect(getRowIds()).toEqual(['last-week', 'last-year']));
  });

  test('can be 366 days long', async () => {
    await launchWith();

    await pickRange('Monday 5 January 2026', 'Tuesday 5 January 2027', 'Previous year');

    expect(screen.getByRole('button', { name: 'Show runs' })).toBeEnabled();
  });

  test('is refused with a message at 367 days', async () => {
    await launchWith();

    await pickRange('Sunday 4 January 2026', 'Tuesday 5 January 2027', 'Previous year');

    expect(screen.getByText('Choose 366 days or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show runs' })).toBeDisabled();
  });

  test('is unchanged when the calendar is dismissed', async () => {
    await launchWith();

    await pickRange('Monday 4 January 2027', 'Tuesday 5 January 2027');
    await pressButton('Close');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('a run', () => {
  test('opens the photo picker once on repeated taps', async () => {
    const { card } = await launchWith();
    card.pickPhoto.mockResolvedValue(null);

    fireEvent.press(screen.getByTestId('run-row-today'));
    fireEvent.press(screen.getByTestId('run-row-today'));
    await advanceTime(1000);

    expect(card.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('opens its details on a long press', async () => {
    await launchWith();

    fireEvent(screen.getByTestId('run-row-today'), 'longPress');

    expect(getParams(WorkoutDetailScreen)).toEqual({ workoutId: 'today' });
  });

  test.each([
    ['details', WorkoutDetailScreen],
    ['export', ReportPreviewScreen],
  ])('has the accessibility action "%s"', async (actionName, Screen) => {
    await launchWith();

    await performAccessibilityAction('run-row-today', actionName);

    expect(getParams(Screen)).toMatchObject({ workoutId: 'today' });
  });

  test('opens one report after a swipe and repeated taps on PDF', async () => {
    await launchWith();
    await swipeLeft('run-row-today');
    const action = screen.getByRole('button', { name: 'PDF of this run' });

    fireEvent.press(action);
    fireEvent.press(action);

    expect(screen.UNSAFE_getAllByType(ReportPreviewScreen)).toHaveLength(1);
    expect(getParams(ReportPreviewScreen)).toEqual({ kind: 'run', workoutId: 'today' });
  });

  test('does not inherit the open swipe of a recycled row', async () => {
    await launchWith();
    await pressButton('Previous period');
    await swipeLeft('run-row-last-year');

    // The cached month replaces the rows without a skeleton in between.
    await pressButton('Next period');
    await screen.findByTestId('run-row-today');

    expect(screen.queryByRole('button', { name: 'PDF of this run' })).toBeNull();
  });
});

describe('the summary', () => {
  test('requests the period report after a swipe', async () => {
    await launchWith();

    await swipeLeft('period-summary');
    await pressButton('PDF of this period');

    expect(getParams(ReportPreviewScreen)).toEqual({
      kind: 'period',
      from: Date.parse('2027-01-01T00:00'),
      to: Date.parse('2027-02-01T00:00'),
      workoutIds: ['today', 'last-week'],
    });
  });

  test('answers its accessibility action with a message in an empty period', async () => {
    await launchWith({ runs: [] });

    await performAccessibilityAction('period-summary', 'export');

    expect(await screen.findByText(/no runs to export in this period/)).toBeOnTheScreen();
  });
});
