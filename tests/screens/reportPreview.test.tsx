import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HealthError } from '@/src/features/health/healthError';
import { PRINT_TIMEOUT_MS } from '@/src/services/printing/printQueue';
import { createBlankPdf } from '@/tests/support/createTestReportServices';
import { createTestServices } from '@/tests/support/createTestServices';
import { pressButton } from '@/tests/support/homeScreens';
import { openPeriodReport, openRunReport } from '@/tests/support/openReport';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const ERROR_TITLE = 'Report could not be created';

const hang = () => new Promise(() => undefined);

/** Gives unexpected work the time to happen. */
const waitForPendingWork = () => act(() => new Promise((resolve) => setTimeout(resolve, 300)));

async function showRunReport(services) {
  const renderedServices = await renderApp(services);
  await openRunReport();
  await screen.findByTestId('pdf-viewer');
  return renderedServices;
}

/** Fake timers would run two minutes of animation frames to reach the same point. */
function shortenPrintTimeout() {
  const { setTimeout: setRealTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...rest) =>
    setRealTimeout(callback, delayMs === PRINT_TIMEOUT_MS ? 10 : delayMs, ...rest);
  return () => (globalThis.setTimeout = setRealTimeout);
}

describe('a finished report', () => {
  test('shows the file and its page count', async () => {
    await showRunReport();

    expect(screen.getByTestId('pdf-viewer').props.uri).toMatch(/runprint-[\d-]+-5km\.pdf$/);
    expect(screen.getByText(/ · 5\.00 km · 1 page$/)).toBeOnTheScreen();
  });

  test('of a period shows its run count and page count', async () => {
    await renderApp();

    await openPeriodReport();

    expect(await screen.findByText(/ · 4 runs · 6 pages$/)).toBeOnTheScreen();
  });

  test('is not created again on a return to the foreground', async () => {
    const { report } = await showRunReport();

    await returnToForeground();
    await waitForPendingWork();

    expect(report.printer).toHaveBeenCalledTimes(1);
  });

  test('is shared once for repeated taps', async () => {
    const { system } = await showRunReport();
    system.shareFile.mockImplementation(hang);

    await pressButton('Share');
    await pressButton('Share');

    expect(system.shareFile.mock.calls).toMatchObject([[{ mimeType: 'application/pdf' }]]);
  });

  test('is saved to Files with a confirmation', async () => {
    await showRunReport();

    await pressButton('Save to Files');

    expect(await screen.findByText('Saved to Files')).toBeOnTheScreen();
  });

  test('shows no confirmation when the directory picker is cancelled', async () => {
    const { report } = await showRunReport();
    report.saveToFiles.mockResolvedValue('cancelled');

    await pressButton('Save to Files');

    expect(screen.queryByText('Saved to Files')).toBeNull();
  });

  test('reports a failed save', async () => {
    const { report } = await showRunReport();
    report.saveToFiles.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Save to Files');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('can still be shared when the viewer fails', async () => {
    const { system } = await showRunReport();

    fireEvent(screen.getByTestId('pdf-viewer'), 'error');
    await pressButton('Share');

    expect(screen.getByText('Preview not available')).toBeOnTheScreen();
    expect(system.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('a report in progress', () => {
  test('counts completed runs', async () => {
    const services = createTestServices();
    const { getStages } = services.health;
    let finishRead;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    services.health.getStages = (id) => (id === 'intervals' ? pendingRead : getStages(id));
    await renderApp(services);

    await openPeriodReport();

    expect(await screen.findByText('2 of 4 runs')).toBeOnTheScreen();
    finishRead(null);
    await screen.findByTestId('pdf-viewer');
  });

  test('writes no file after Cancel', async () => {
    const services = createTestServices();
    const pdf = await createBlankPdf(1);
    let finishPrint;
    services.report.printer.mockReturnValue(new Promise((resolve) => (finishPrint = resolve)));
    await renderApp(services);
    await openRunReport();
    await waitFor(() => expect(services.report.printer).toHaveBeenCalled());

    await pressButton('Cancel');
    finishPrint(pdf);
    await waitForPendingWork();

    expect(screen.queryByText('Creating report')).toBeNull();
    expect(services.report.writePdf).not.toHaveBeenCalled();
  });

  test('requests no snapshot on a phone without a map provider', async () => {
    const services = createTestServices();
    services.maps.isAvailable = false;

    await showRunReport(services);

    expect(services.maps.snapshot.takeSnapshot).not.toHaveBeenCalled();
  });
});

describe('faults', () => {
  test('a print that hangs is retried once and then reported', async () => {
    const services = createTestServices();
    services.report.printer.mockImplementation(hang);
    await renderApp(services);
    const restoreTimeout = shortenPrintTimeout();

    await openRunReport();

    expect(await screen.findByText(ERROR_TITLE).finally(restoreTimeout)).toBeOnTheScreen();
    expect(services.report.printer).toHaveBeenCalledTimes(2);
  });

  test('full storage is reported, and Retry creates the report', async () => {
    const services = createTestServices();
    services.report.writePdf.mockRejectedValueOnce(new Error('No space left on device'));
    await renderApp(services);
    await openRunReport();
    await screen.findByText(ERROR_TITLE);

    await pressButton('Retry');

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('a deleted run is named as the cause', async () => {
    const { health } = await renderApp();
    health.getWorkout = () => Promise.reject(new HealthError('notFound'));

    await openRunReport();

    expect(await screen.findByText(/no longer in your health data/)).toBeOnTheScreen();
  });
});
