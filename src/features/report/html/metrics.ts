import { sum } from 'd3-array';

import type { Quantity } from '@/src/utils/formatMetrics';

import { html, type Markup } from './markup';
import { SECTION_TITLE_HEIGHT } from './pageGeometry';
import { createBlockSection, renderSectionTitle, type Section } from './section';

export type Metric = { label: string; quantity: Quantity; note?: string };

export type TileGroup = { title: string; metrics: Metric[] };

const HEADLINE_HEIGHT = 57;
const MIN_SPREAD_METRIC_COUNT = 4;
const TILE_HEIGHTS = { min: 60, max: 76 };
const MAX_SHARED_ROW_TILE_COUNT = 6;

function renderMetric({ label, quantity, note }: Metric): Markup {
  return html`<div class="label">${label}</div>
    <div class="numeral">${quantity.value}<span class="unit">${quantity.unit}</span></div>
    <div class="note">${note ?? null}</div>`;
}

export function createHeadlineSection(metrics: Metric[]): Section {
  return createBlockSection(
    { min: HEADLINE_HEIGHT, max: HEADLINE_HEIGHT },
    () =>
      html`<div class="metrics ${metrics.length < MIN_SPREAD_METRIC_COUNT && 'sparse'}">
        ${metrics.map((metric) => html`<div>${renderMetric(metric)}</div>`)}
      </div>`,
  );
}

function renderTileGroup({ title, metrics }: TileGroup, height: number): Markup {
  return html`<div class="tile-group" style="flex-grow: ${metrics.length}">
    ${renderSectionTitle(title)}
    <div class="tiles" style="height: ${height - SECTION_TITLE_HEIGHT}px">
      ${metrics.map((metric) => html`<div class="tile">${renderMetric(metric)}</div>`)}
    </div>
  </div>`;
}

function createTileRowSection(groups: TileGroup[]): Section {
  return createBlockSection(
    { min: SECTION_TITLE_HEIGHT + TILE_HEIGHTS.min, max: SECTION_TITLE_HEIGHT + TILE_HEIGHTS.max },
    (height) =>
      html`<div class="columns">${groups.map((group) => renderTileGroup(group, height))}</div>`,
  );
}

/** Empty groups are left out, and small ones share a row. */
export function createTileSections(allGroups: TileGroup[]): Section[] {
  const groups = allGroups.filter(({ metrics }) => metrics.length > 0);
  const tileCount = sum(groups, ({ metrics }) => metrics.length);
  return groups.length > 1 && tileCount <= MAX_SHARED_ROW_TILE_COUNT
    ? [createTileRowSection(groups)]
    : groups.map((group) => createTileRowSection([group]));
}
