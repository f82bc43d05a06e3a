import { paperColors } from '@/constants/paper';
import { colors } from '@/constants/theme';

import { SECTION_GAP } from '../pagination';
import fontSubsets from './fontSubsets.json';
import type { Markup } from './markup';
import {
  COLUMN_GAP,
  COLUMN_HEADER_HEIGHT,
  CONTENT_WIDTH,
  FOOTER_BASELINE,
  FOOTER_FONT_SIZE,
  FOOTER_HEIGHT,
  PAGE_MARGIN,
  PAGE_SIZE,
  RUNNING_HEADER_HEIGHT,
  SECTION_TITLE_HEIGHT,
  TITLE_HEADER_HEIGHT,
} from './pageGeometry';

const { background, surface, border, text, textSecondary, accent, accentMuted } = paperColors;

// `npm run build:report-fonts` generates the subsets. Other characters use the system's fonts.
const FONT_FACES = Object.entries(fontSubsets).map(
  ([role, base64]) =>
    `@font-face { font-family: ${role}Font; font-display: swap;
      src: url(data:font/woff2;base64,${base64}) format('woff2'); }`,
);

const HEADING = `headingFont, 'Avenir Next Condensed', sans-serif-condensed, sans-serif`;
const BODY = 'bodyFont, sans-serif';
const STRONG = 'bodyStrongFont, bodyFont, sans-serif';
const MONO = 'monoFont, monospace';

// Every box has a fixed height and no text wraps, so pagination does not depend on the fonts.
const RULES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10px/14px ${BODY}; color: ${text}; white-space: nowrap;
  text-rendering: geometricPrecision; }
svg { display: block; overflow: visible; }

.page { position: relative; width: ${PAGE_SIZE.width}px; height: ${PAGE_SIZE.height}px;
  padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px ${FOOTER_HEIGHT}px; overflow: hidden; }
.page + .page { break-before: page; page-break-before: always; }
section + section { margin-top: ${SECTION_GAP}px; }
footer { position: absolute; top: ${FOOTER_BASELINE - FOOTER_FONT_SIZE}px; width: ${CONTENT_WIDTH}px;
  font: ${FOOTER_FONT_SIZE}px/12px ${BODY}; color: ${textSecondary}; }

.spread { display: flex; justify-content: space-between; align-items: baseline; }
.columns { display: flex; }
.columns > * { flex: 1 1 0; min-width: 0; }
.columns > * + * { margin-left: ${COLUMN_GAP}px; }
.label { font: 8.5px/12px ${STRONG}; letter-spacing: 0.06em; text-transform: uppercase;
  color: ${textSecondary}; }
.note { color: ${textSecondary}; font-size: 9.5px; }
.strong { font-family: ${STRONG}; }

.title-header { height: ${TITLE_HEADER_HEIGHT - SECTION_GAP}px; border-bottom: 2px solid ${text}; }
.running-header { height: ${RUNNING_HEADER_HEIGHT - SECTION_GAP}px; border-bottom: 2px solid ${text}; }
.page > header { margin-bottom: ${SECTION_GAP}px; }
.inline-heading { display: flex; flex-direction: column; justify-content: flex-end; height: 100%; }
h1 { font: 42px/44px ${HEADING}; }
h2 { font: 20px/22px ${HEADING}; }
.subtitle { color: ${textSecondary}; overflow: hidden; text-overflow: ellipsis; }
.brand { align-self: center; padding: 6px 11px 2px; border-radius: 6px; font: 21px/24px ${HEADING};
  background: ${colors.accent}; color: ${colors.onAccent}; }
.section-title { height: ${SECTION_TITLE_HEIGHT}px; }

.metrics { display: flex; justify-content: space-between; }
.metrics.sparse { justify-content: flex-start; }
.metrics.sparse > * { width: 25%; }
.numeral { font: 40px/42px ${HEADING}; }
.unit { margin-left: 3px; font: 9.5px/10px ${STRONG}; color: ${textSecondary}; }
.columns > .tile-group { min-width: 128px; }
.tiles { display: flex; }
.tile { flex: 1 1 0; min-width: 0; display: flex; flex-direction: column; justify-content: center;
  padding-left: 10px; border-radius: 8px; background: ${surface}; }
.tile + .tile { margin-left: 6px; }
.tile .numeral { font-size: 24px; line-height: 26px; }
.tile .note { font-size: 8.5px; line-height: 11px; }
.notice { display: flex; align-items: center; height: 100%; padding: 0 14px; border-radius: 8px;
  background: ${paperColors.warningSurface}; font-size: 11px; white-space: normal; }

.row { display: flex; align-items: center; border-bottom: 1px solid ${surface};
  font: 10px/13px ${MONO}; }
.row > * { flex: none; }
.row > .flexible { flex: 1 1 0; min-width: 0; }
.row > .right { text-align: right; }
.row .text { font-family: ${BODY}; }
.row.highlighted { color: ${accent}; }
.column-headers { height: ${COLUMN_HEADER_HEIGHT}px; border-bottom-color: ${border}; }
.bar-track { padding-left: 14px; }
.bar { height: 8px; border-radius: 2px; background: ${accentMuted}; }
.highlighted .bar { background: ${accent}; }

.map { position: relative; overflow: hidden; border-radius: 8px; background: ${surface}; }
.map > * { position: absolute; top: 0; left: 0; }
.map-caption { padding-top: 4px; }
.key { display: inline-block; width: 11px; height: 11px; margin-right: 3px; vertical-align: -2px; }
.key + .key { margin-left: 6px; }
.line { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.marker { font: 8px ${STRONG}; text-anchor: middle; fill: ${text}; }
.marker circle { fill: ${background}; stroke: ${accent}; stroke-width: 1.25; }
.tick { font: 8.5px ${BODY}; fill: ${textSecondary}; }
.grid { stroke: ${border}; stroke-width: 0.75; }
`;

export const STYLESHEET: Markup = { source: FONT_FACES.join('\n') + RULES };
