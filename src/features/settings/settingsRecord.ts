import * as z from 'zod/mini';

import { readRecord, writeRecord, type RecordFormat } from '@/src/features/storage/recordStore';
import type { KeyValueStore } from '@/src/types/services';
import type { BlockStyle, DistanceUnit, Settings } from '@/src/types/settings';

const SETTINGS_KEY = 'settings';

/** White text on this background has a contrast of 4.7:1 over a pure white photo. */
export const DEFAULT_BLOCK_STYLE: BlockStyle = {
  textColor: '#FFFFFF',
  bgColor: '#000000',
  bgOpacity: 0.55,
};

const hexColorSchema = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));

export const blockStyleSchema = z.object({
  textColor: hexColorSchema,
  bgColor: hexColorSchema,
  bgOpacity: z.number().check(z.gte(0), z.lte(1)),
});

export function createDefaultSettings(unit: DistanceUnit): Settings {
  return {
    unit,
    defaultPeriod: 'month',
    defaultStyle: DEFAULT_BLOCK_STYLE,
    hideRouteEndsOnCards: true,
    hideRouteEndsOnReports: false,
    showMapBackgrounds: true,
  };
}

/** An invalid field falls back to its value in `defaults` and leaves the other fields intact. */
function createSettingsFormat(defaults: Settings): RecordFormat<Settings> {
  return {
    version: 1,
    schema: z.object({
      unit: z.catch(z.enum(['km', 'mi']), defaults.unit),
      defaultPeriod: z.catch(z.enum(['week', 'month', 'year']), defaults.defaultPeriod),
      defaultStyle: z.catch(blockStyleSchema, defaults.defaultStyle),
      hideRouteEndsOnCards: z.catch(z.boolean(), defaults.hideRouteEndsOnCards),
      hideRouteEndsOnReports: z.catch(z.boolean(), defaults.hideRouteEndsOnReports),
      showMapBackgrounds: z.catch(z.boolean(), defaults.showMapBackgrounds),
    }),
  };
}

export async function loadSettings(storage: KeyValueStore, defaults: Settings): Promise<Settings> {
  const record = await readRecord(storage, SETTINGS_KEY, createSettingsFormat(defaults));
  return record.status === 'valid' ? record.data : defaults;
}

export function saveSettings(storage: KeyValueStore, settings: Settings): Promise<void> {
  return writeRecord(storage, SETTINGS_KEY, createSettingsFormat(settings), settings);
}
