import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/src/contexts/AppProviders';
import { ServicesContext } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import { HEALTH_DATA_QUERY_KEY } from '@/src/hooks/queries/healthAccess';
import { useRunAnalysis } from '@/src/hooks/queries/runAnalysis';
import { createTestServices } from '@/tests/support/createTestServices';
import { returnToForeground } from '@/tests/support/renderApp';

const THUMBNAIL_QUERY_KEY = [...HEALTH_DATA_QUERY_KEY, 'routeThumbnail', 'five-km'];

/** The consent dialog stays open until the test calls `answerConsent`. */
async function openRun() {
  const services = createTestServices();
  let resolveConsent;
  services.health.requestRouteAccess = jest.fn(
    () => new Promise((resolve) => (resolveConsent = resolve)),
  );
  const { result } = renderHook(
    () => ({
      query: { ...useRunAnalysis('five-km') },
      queryClient: useQueryClient(),
      ...useSettings(),
    }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <AppProviders>{children}</AppProviders>
          </SafeAreaProvider>
        </ServicesContext>
      ),
    },
  );
  await waitFor(() => expect(services.health.requestRouteAccess).toHaveBeenCalled());
  async function answerConsent(isGranted) {
    resolveConsent(isGranted);
    await waitFor(() => expect(result.current.query.data).toBeDefined());
  }
  return { result, health: services.health, answerConsent };
}

test('the run is analysed after route consent is refused', async () => {
  const { result, answerConsent } = await openRun();
  await answerConsent(false);
  expect(result.current.query.data.splits).toHaveLength(5);
});

test('returning from the consent dialog does not open it again', async () => {
  const { health, answerConsent } = await openRun();
  await returnToForeground();
  await answerConsent(true);
  expect(health.requestRouteAccess).toHaveBeenCalledTimes(1);
});

test('a refresh does not ask for consent again', async () => {
  const { result, health, answerConsent } = await openRun();
  await answerConsent(false);
  await act(() =>
    result.current.queryClient.invalidateQueries({ queryKey: HEALTH_DATA_QUERY_KEY }),
  );
  await waitFor(() => expect(result.current.query.isFetching).toBe(false));
  expect(health.requestRouteAccess).toHaveBeenCalledTimes(1);
});

test('consent invalidates a thumbnail that was read without it', async () => {
  const { result, answerConsent } = await openRun();
  result.current.queryClient.setQueryData(THUMBNAIL_QUERY_KEY, null);
  await answerConsent(true);
  expect(result.current.queryClient.getQueryState(THUMBNAIL_QUERY_KEY).isInvalidated).toBe(true);
});

test('a unit change analyses the run again', async () => {
  const { result, answerConsent } = await openRun();
  await answerConsent(true);
  await act(async () => result.current.updateSettings({ unit: 'mi' }));
  await waitFor(() => expect(result.current.query.data?.splits).toHaveLength(4));
});

test('a run deleted in another app is reported on return to the foreground', async () => {
  const { result, health, answerConsent } = await openRun();
  await answerConsent(true);
  health.state.runs = [];
  await returnToForeground();
  await waitFor(() => expect(result.current.query.error).toMatchObject({ code: 'notFound' }));
});
