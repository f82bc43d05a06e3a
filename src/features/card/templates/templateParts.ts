import { colors } from '@/constants/theme';
import type { CardMetric, TemplateRow } from '@/src/types/card';
import type { BlockStyle } from '@/src/types/settings';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

export const WHITE_TEXT: BlockStyle = { textColor: WHITE, bgColor: BLACK, bgOpacity: 0 };
export const LIME_TEXT: BlockStyle = { ...WHITE_TEXT, textColor: colors.accent };
export const AMBER_TEXT: BlockStyle = { ...WHITE_TEXT, textColor: colors.warning };

export const WHITE_PANEL: BlockStyle = { textColor: colors.onAccent, bgColor: WHITE, bgOpacity: 1 };
export const LIME_PANEL: BlockStyle = { ...WHITE_PANEL, bgColor: colors.accent };
export const BLACK_PANEL: BlockStyle = {
  textColor: WHITE,
  bgColor: colors.background,
  bgOpacity: 1,
};
export const RED_PANEL: BlockStyle = { ...BLACK_PANEL, bgColor: '#D92B12' };

/** In order of preference: a row falls back on the later ones when a metric is missing. */
export const FIGURES: CardMetric[] = [
  'distance',
  'duration',
  'pace',
  'heartRate',
  'elevationGain',
  'calories',
];

export const TITLE_ROW: TemplateRow = { metrics: ['caption'], variant: 'hero' };
export const DATE_ROW: TemplateRow = { metrics: ['date'] };
export const HERO_ROW: TemplateRow = { metrics: FIGURES, variant: 'hero' };
export const ROUTE_ROW: TemplateRow = { metrics: ['route'], style: WHITE_TEXT };

/** For a part of the photo that is not dimmed: the casing keeps the line visible on a white sky. */
export const CASED_ROUTE_ROW: TemplateRow = {
  ...ROUTE_ROW,
  style: { ...WHITE_TEXT, bgOpacity: 0.5 },
};
