import { screen } from '@testing-library/react-native';

import { openRunReport, waitForRunList } from '@/tests/support/openReport';
import { renderApp } from '@/tests/support/renderApp';

const mockEvaluatedModules = [];

jest.mock('@cantoo/pdf-lib', () => {
  mockEvaluatedModules.push('pdf-lib');
  return jest.requireActual('@cantoo/pdf-lib');
});
jest.mock('@/src/features/report/html/markup', () => {
  mockEvaluatedModules.push('markup');
  return jest.requireActual('@/src/features/report/html/markup');
});

test('the PDF code is evaluated by the first report and not at launch', async () => {
  await renderApp();
  await waitForRunList();
  expect(mockEvaluatedModules).toEqual([]);

  await openRunReport();
  await screen.findByTestId('pdf-viewer');

  expect(mockEvaluatedModules.sort()).toEqual(['markup', 'pdf-lib']);
});
