import {
  createDefaultSettings,
  loadSettings,
  saveSettings,
} from '@/src/features/settings/settingsRecord';
import { createMemoryStorage } from '@/tests/support/createMemoryStorage';

const DEFAULTS = createDefaultSettings('km');

const loadStoredText = (text) => loadSettings(createMemoryStorage({ settings: text }), DEFAULTS);

test('by default, cards hide the route ends, reports do not, and maps are on', () => {
  expect(DEFAULTS).toMatchObject({
    defaultPeriod: 'month',
    hideRouteEndsOnCards: true,
    hideRouteEndsOnReports: false,
    showMapBackgrounds: true,
  });
});

test('loads every saved field', async () => {
  const storage = createMemoryStorage();
  const settings = {
    unit: 'mi',
    defaultPeriod: 'year',
    defaultStyle: { textColor: '#FF0000', bgColor: '#00FF00', bgOpacity: 0 },
    hideRouteEndsOnCards: false,
    hideRouteEndsOnReports: true,
    showMapBackgrounds: false,
  };

  await saveSettings(storage, settings);

  expect(await loadSettings(storage, DEFAULTS)).toEqual(settings);
});

test.each([
  ['defaultPeriod', 'decade'],
  ['defaultStyle', { textColor: 'red', bgColor: '#000000', bgOpacity: 0.5 }],
  ['defaultStyle', { textColor: '#FFFFFF', bgColor: '#000000', bgOpacity: 2 }],
  ['hideRouteEndsOnCards', 'no'],
])('an invalid %s (%j) resets only that field', async (field, value) => {
  const data = { ...DEFAULTS, unit: 'mi', [field]: value };

  expect(await loadStoredText(JSON.stringify({ version: 1, data }))).toEqual({
    ...DEFAULTS,
    unit: 'mi',
  });
});

test.each([
  ['damaged', '{"version":1,'],
  ['newer', '{"version":2,"data":{"unit":"mi"}}'],
])('a %s record loads as the defaults', async (_status, text) => {
  expect(await loadStoredText(text)).toEqual(DEFAULTS);
});
