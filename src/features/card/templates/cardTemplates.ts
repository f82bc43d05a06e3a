import type { CardTemplate, TemplateRow } from '@/src/types/card';

import {
  AMBER_TEXT,
  BLACK_PANEL,
  CASED_ROUTE_ROW,
  DATE_ROW,
  FIGURES,
  HERO_ROW,
  LIME_PANEL,
  LIME_TEXT,
  RED_PANEL,
  ROUTE_ROW,
  TITLE_ROW,
  WHITE_PANEL,
  WHITE_TEXT,
} from './templateParts';

const BIG_NUMBER: CardTemplate = {
  id: 'bigNumber',
  name: 'Big number',
  style: WHITE_TEXT,
  dimming: 0.7,
  dimmingArea: 'bottom',
  groups: [
    {
      horizontal: 'left',
      vertical: 'bottom',
      width: 328,
      rows: [
        TITLE_ROW,
        { ...HERO_ROW, scale: 1.25 },
        { metrics: FIGURES, count: 3, isJustified: true },
      ],
      wide: { width: 300 },
    },
    { horizontal: 'right', vertical: 'top', rows: [{ ...CASED_ROUTE_ROW, scale: 0.85 }] },
  ],
};

const STRIP_ROW: TemplateRow = { metrics: FIGURES, isJustified: true, inset: 5, scale: 1.1 };

const STRIP: CardTemplate = {
  id: 'strip',
  name: 'Strip',
  style: LIME_PANEL,
  dimming: 0,
  dimmingArea: 'full',
  groups: [
    {
      horizontal: 'left',
      vertical: 'top',
      isPanel: true,
      rows: [
        { ...DATE_ROW, style: BLACK_PANEL },
        { ...TITLE_ROW, scale: 0.8 },
      ],
    },
    { horizontal: 'right', vertical: 'top', rows: [{ ...CASED_ROUTE_ROW, scale: 0.85 }] },
    {
      horizontal: 'center',
      vertical: 'bottom',
      isPanel: true,
      isFullBleed: true,
      rows: [{ ...STRIP_ROW, count: 3 }],
      wide: { rows: [{ ...STRIP_ROW, count: 4, scale: 1 }] },
    },
  ],
};

const ROUTE: CardTemplate = {
  id: 'route',
  name: 'Route',
  style: WHITE_TEXT,
  dimming: 0.38,
  dimmingArea: 'full',
  groups: [
    { horizontal: 'center', vertical: 'top', rows: [TITLE_ROW, DATE_ROW] },
    {
      horizontal: 'center',
      vertical: 'middle',
      rows: [{ ...HERO_ROW, metrics: ['route', ...FIGURES], style: LIME_TEXT }],
    },
    {
      horizontal: 'center',
      vertical: 'bottom',
      width: 400,
      rows: [{ metrics: FIGURES, count: 3, isJustified: true }],
    },
  ],
};

const SPLITS: CardTemplate = {
  id: 'splits',
  name: 'Splits',
  style: WHITE_TEXT,
  dimming: 0.8,
  dimmingArea: 'left',
  groups: [
    {
      horizontal: 'left',
      vertical: 'middle',
      width: 180,
      rows: [
        TITLE_ROW,
        DATE_ROW,
        { ...HERO_ROW, scale: 0.75, style: LIME_TEXT },
        { metrics: FIGURES, count: 2, scale: 0.9, isJustified: true },
        { metrics: ['splits', ...FIGURES], scale: 1.1, isJustified: true },
      ],
    },
  ],
};

const RACE_RESULT: CardTemplate = {
  id: 'raceResult',
  name: 'Race result',
  style: BLACK_PANEL,
  dimming: 0,
  dimmingArea: 'full',
  groups: [
    {
      horizontal: 'center',
      vertical: 'bottom',
      align: 'center',
      width: 256,
      isPanel: true,
      rows: [
        { ...TITLE_ROW, isJustified: true, scale: 0.8, style: RED_PANEL },
        { ...DATE_ROW, isJustified: true, style: RED_PANEL },
        {
          ...HERO_ROW,
          metrics: ['duration'],
          scale: 0.75,
          isJustified: true,
          inset: 18,
          style: WHITE_PANEL,
        },
        { metrics: FIGURES, count: 3, isJustified: true, inset: 3, scale: 0.8 },
      ],
      wide: { horizontal: 'left', width: 230 },
    },
  ],
};

const POSTER: CardTemplate = {
  id: 'poster',
  name: 'Poster',
  style: WHITE_TEXT,
  dimming: 0.7,
  dimmingArea: 'left',
  groups: [
    {
      horizontal: 'left',
      vertical: 'bottom',
      rows: [
        { ...HERO_ROW, scale: 0.7, style: LIME_TEXT },
        { ...HERO_ROW, scale: 0.7 },
        { ...HERO_ROW, scale: 0.7 },
        { metrics: ['caption', 'date'], scale: 0.9 },
      ],
    },
  ],
};

const STACK: CardTemplate = {
  id: 'stack',
  name: 'Stack',
  style: WHITE_TEXT,
  dimming: 0.45,
  dimmingArea: 'full',
  groups: [
    {
      horizontal: 'center',
      vertical: 'middle',
      rows: [
        { metrics: ['caption'] },
        { metrics: FIGURES, scale: 1.3 },
        { metrics: FIGURES, scale: 1.3 },
        { metrics: FIGURES, scale: 1.3 },
        { ...ROUTE_ROW, style: AMBER_TEXT },
      ],
    },
  ],
};

const SUMMIT: CardTemplate = {
  id: 'summit',
  name: 'Summit',
  style: WHITE_TEXT,
  dimming: 0.8,
  dimmingArea: 'bottom',
  groups: [
    {
      horizontal: 'center',
      vertical: 'bottom',
      width: 620,
      rows: [
        TITLE_ROW,
        {
          metrics: ['elevationProfile', 'date'],
          isJustified: true,
          scale: 1.4,
          style: AMBER_TEXT,
        },
        {
          metrics: ['elevationGain', ...FIGURES],
          count: 3,
          isJustified: true,
          inset: 5,
          scale: 1.1,
        },
      ],
    },
  ],
};

const LOGBOOK: CardTemplate = {
  id: 'logbook',
  name: 'Logbook',
  style: WHITE_PANEL,
  dimming: 0,
  dimmingArea: 'full',
  groups: [
    {
      horizontal: 'right',
      vertical: 'bottom',
      align: 'center',
      width: 156,
      gap: 1,
      isPanel: true,
      rows: [
        { ...TITLE_ROW, isJustified: true, scale: 0.7, style: LIME_PANEL },
        { ...DATE_ROW, isJustified: true, style: BLACK_PANEL },
        ...FIGURES.map((metric): TemplateRow => ({
          metrics: [metric],
          variant: 'row',
          isJustified: true,
        })),
      ],
    },
    { horizontal: 'left', vertical: 'top', rows: [CASED_ROUTE_ROW] },
  ],
};

const MINIMAL: CardTemplate = {
  id: 'minimal',
  name: 'Minimal',
  style: WHITE_TEXT,
  dimming: 0.5,
  dimmingArea: 'bottom',
  groups: [
    {
      horizontal: 'left',
      vertical: 'bottom',
      rows: [
        { metrics: ['caption'], scale: 0.8 },
        { metrics: FIGURES, variant: 'compact' },
        { metrics: FIGURES, variant: 'compact' },
        { metrics: FIGURES, variant: 'compact' },
      ],
    },
    { horizontal: 'right', vertical: 'bottom', rows: [{ ...ROUTE_ROW, scale: 0.65 }] },
  ],
};

export const CARD_TEMPLATES = [
  BIG_NUMBER,
  STRIP,
  ROUTE,
  SPLITS,
  RACE_RESULT,
  POSTER,
  STACK,
  SUMMIT,
  LOGBOOK,
  MINIMAL,
];
