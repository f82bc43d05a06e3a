import { colors } from '@/constants/theme';
import type { CardMetric, CardTemplate, TemplateRow } from '@/src/types/card';
import type { BlockStyle } from '@/src/types/settings';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

const WHITE_TEXT: BlockStyle = { textColor: WHITE, bgColor: BLACK, bgOpacity: 0 };
const LIME_TEXT: BlockStyle = { ...WHITE_TEXT, textColor: colors.accent };
const WHITE_ROUTE: BlockStyle = { ...WHITE_TEXT, bgOpacity: 0.25 };
const LIME_ROUTE: BlockStyle = { ...LIME_TEXT, bgOpacity: 0.35 };
const LIME_PANEL: BlockStyle = { textColor: colors.onAccent, bgColor: colors.accent, bgOpacity: 1 };
const WHITE_PANEL: BlockStyle = { textColor: colors.onAccent, bgColor: WHITE, bgOpacity: 1 };
const DARK_PANEL: BlockStyle = { textColor: WHITE, bgColor: colors.background, bgOpacity: 0.8 };

/** In order of preference: a row falls back on the later ones when a metric is missing. */
const FIGURES: CardMetric[] = [
  'distance',
  'duration',
  'pace',
  'heartRate',
  'elevationGain',
  'calories',
];

const TITLE_ROW: TemplateRow = { metrics: ['caption'], variant: 'hero' };
const DATE_ROW: TemplateRow = { metrics: ['date'] };
const ROUTE_ROW: TemplateRow = { metrics: ['route'], style: WHITE_ROUTE };

export const CARD_TEMPLATES: CardTemplate[] = [
  {
    id: 'bigNumber',
    name: 'Big number',
    style: WHITE_TEXT,
    dimming: 0.65,
    dimmingArea: 'bottom',
    groups: [
      {
        horizontal: 'left',
        vertical: 'bottom',
        rows: [
          TITLE_ROW,
          { ...DATE_ROW, style: LIME_TEXT },
          { metrics: FIGURES, variant: 'hero', scale: 1.15 },
          { metrics: FIGURES, count: 3, scale: 0.9 },
        ],
        gap: 0,
        wide: { width: 280 },
      },
      { horizontal: 'right', vertical: 'top', rows: [{ ...ROUTE_ROW, scale: 0.8 }] },
    ],
  },
  {
    id: 'strip',
    name: 'Strip',
    style: LIME_PANEL,
    dimming: 0,
    dimmingArea: 'full',
    groups: [
      {
        horizontal: 'center',
        vertical: 'bottom',
        width: 480,
        gap: 3,
        rows: [{ metrics: FIGURES, count: 3, isJustified: true, inset: 3, scale: 1.1 }],
      },
      {
        horizontal: 'left',
        vertical: 'top',
        gap: 3,
        rows: [
          { ...DATE_ROW, style: DARK_PANEL },
          { ...TITLE_ROW, style: DARK_PANEL, scale: 0.8 },
        ],
      },
      { horizontal: 'right', vertical: 'top', rows: [{ ...ROUTE_ROW, scale: 0.85 }] },
    ],
  },
  {
    id: 'route',
    name: 'Route',
    style: WHITE_TEXT,
    dimming: 0.45,
    dimmingArea: 'full',
    groups: [
      { horizontal: 'center', vertical: 'top', rows: [TITLE_ROW, DATE_ROW] },
      {
        horizontal: 'center',
        vertical: 'middle',
        rows: [{ metrics: ['route', ...FIGURES], variant: 'hero', style: LIME_ROUTE }],
      },
      {
        horizontal: 'center',
        vertical: 'bottom',
        width: 328,
        rows: [{ metrics: FIGURES, count: 3, isJustified: true }],
      },
    ],
  },
  {
    id: 'splits',
    name: 'Splits',
    style: WHITE_TEXT,
    dimming: 0.75,
    dimmingArea: 'left',
    groups: [
      {
        horizontal: 'left',
        vertical: 'top',
        width: 170,
        rows: [
          TITLE_ROW,
          DATE_ROW,
          { metrics: FIGURES, variant: 'hero', scale: 0.62, style: LIME_TEXT },
          { metrics: FIGURES, count: 2, scale: 0.8 },
        ],
      },
      {
        horizontal: 'left',
        vertical: 'bottom',
        width: 170,
        rows: [{ metrics: ['splits', ...FIGURES], scale: 1.1 }],
      },
    ],
  },
  {
    id: 'raceResult',
    name: 'Race result',
    style: DARK_PANEL,
    dimming: 0,
    dimmingArea: 'full',
    groups: [
      {
        horizontal: 'center',
        vertical: 'bottom',
        width: 264,
        gap: 3,
        rows: [
          { ...TITLE_ROW, isJustified: true, scale: 0.8, style: LIME_PANEL },
          { ...DATE_ROW, isJustified: true, style: LIME_PANEL },
          {
            metrics: ['duration'],
            variant: 'hero',
            scale: 0.75,
            isJustified: true,
            inset: 16,
            style: WHITE_PANEL,
          },
          { metrics: FIGURES, count: 3, isJustified: true, scale: 0.8 },
        ],
        wide: { horizontal: 'left', width: 220 },
      },
    ],
  },
  {
    id: 'minimal',
    name: 'Minimal',
    style: WHITE_TEXT,
    dimming: 0.55,
    dimmingArea: 'bottom',
    groups: [
      {
        horizontal: 'right',
        vertical: 'bottom',
        rows: [
          { ...ROUTE_ROW, scale: 0.55 },
          { metrics: ['caption'], scale: 0.7 },
          { metrics: FIGURES, count: 3, variant: 'compact', scale: 0.9 },
        ],
      },
    ],
  },
  {
    id: 'cover',
    name: 'Cover',
    style: WHITE_TEXT,
    dimming: 0.55,
    dimmingArea: 'top',
    groups: [
      {
        horizontal: 'center',
        vertical: 'top',
        rows: [
          DATE_ROW,
          { metrics: FIGURES, variant: 'hero', scale: 1.25, style: LIME_TEXT },
          { metrics: FIGURES, count: 3, variant: 'compact' },
          { metrics: ['caption'], scale: 0.85 },
        ],
        wide: { width: 260 },
      },
    ],
  },
  {
    id: 'summit',
    name: 'Summit',
    style: WHITE_TEXT,
    dimming: 0.7,
    dimmingArea: 'bottom',
    groups: [
      {
        horizontal: 'left',
        vertical: 'bottom',
        width: 620,
        rows: [
          TITLE_ROW,
          { metrics: ['elevationProfile'], isJustified: true, scale: 1.3, style: LIME_TEXT },
          { metrics: ['elevationGain', ...FIGURES], count: 3, isJustified: true, align: 'center' },
        ],
      },
    ],
  },
  {
    id: 'logbook',
    name: 'Logbook',
    style: { ...WHITE_PANEL, bgOpacity: 0.92 },
    dimming: 0,
    dimmingArea: 'full',
    groups: [
      {
        horizontal: 'right',
        vertical: 'bottom',
        width: 156,
        gap: 2,
        rows: [
          { ...TITLE_ROW, isJustified: true, align: 'center', scale: 0.7, style: DARK_PANEL },
          { ...DATE_ROW, isJustified: true, align: 'center', style: DARK_PANEL },
          ...FIGURES.map((metric): TemplateRow => ({
            metrics: [metric],
            variant: 'row',
            isJustified: true,
          })),
        ],
      },
      { horizontal: 'left', vertical: 'top', rows: [ROUTE_ROW] },
    ],
  },
];
