import { paperColors } from '@/constants/paper';
import { colors } from '@/constants/theme';
import {
  projectRoute,
  projectRouteInBounds,
  type ProjectedRoute,
} from '@/src/features/charts/routeProjection';
import type { RouteShape } from '@/src/types/analysis';
import type { Point, Size } from '@/src/types/geometry';
import type { DistanceUnit } from '@/src/types/settings';

import type { LoadMapBackground, MapFallbackReason } from '../mapBackgrounds';
import { html, type Markup } from './markup';
import { CONTENT_WIDTH } from './pageGeometry';
import { createBlockSection, type Section } from './section';

const MAX_MAP_HEIGHT = 480;
const CAPTION_HEIGHT = 18;
const ROUTE_PADDING = 18;

const FALLBACK_NOTES: Record<MapFallbackReason, string> = {
  offline: 'Map not available offline. The route is drawn without it.',
  failed: 'The map could not be loaded. The route is drawn without it.',
  unavailable: 'Map not available on this phone. The route is drawn without it.',
  disabled: 'Map backgrounds are turned off. The route is drawn without one.',
};

const { accent, background, text } = paperColors;

/** Larger than the finish, which covers its centre on a loop. */
function renderStart({ x, y }: Point): Markup {
  return html`<circle
    cx="${x}"
    cy="${y}"
    r="7.5"
    fill="${colors.accent}"
    stroke="${text}"
    stroke-width="1.5"
  />`;
}

function renderFinish({ x, y }: Point): Markup {
  return html`<rect
    x="${x - 4}"
    y="${y - 4}"
    width="8"
    height="8"
    rx="1.5"
    fill="${text}"
    stroke="${background}"
  />`;
}

function renderRoute(route: ProjectedRoute, size: Size, areEndsHidden: boolean): Markup {
  const { path, start, finish, markers } = route;
  const distanceMarkers = markers.map(
    ({ x, y, label }) =>
      html`<g class="marker" transform="translate(${x} ${y})">
        <circle r="${label < 100 ? 7.5 : 9.5}" />
        <text y="2.9">${label}</text>
      </g>`,
  );
  return html`<svg width="${size.width}" height="${size.height}">
    <path class="line" d="${path}" stroke="${background}" stroke-width="5.5" />
    <path class="line" d="${path}" stroke="${accent}" stroke-width="2.75" />
    ${distanceMarkers}${!areEndsHidden && [renderStart(start), renderFinish(finish)]}
  </svg>`;
}

type RouteMapInput = {
  route: RouteShape;
  unit: DistanceUnit;
  areEndsHidden: boolean;
  loadBackground: LoadMapBackground;
};

function renderLegend({ unit, areEndsHidden }: RouteMapInput): Markup {
  const centre = { x: 8, y: 8 };
  const renderKey = (symbol: Markup) => html`<svg class="key" viewBox="0 0 16 16">${symbol}</svg>`;
  const ends = areEndsHidden
    ? 'Start and finish hidden'
    : html`${renderKey(renderStart(centre))}Start ${renderKey(renderFinish(centre))}Finish`;
  return html`<div>${ends} · Markers in ${unit === 'mi' ? 'miles' : 'kilometres'}</div>`;
}

/** The background is loaded while rendering, because pagination decides the map's height. */
export function createRouteMapSection(input: RouteMapInput, minHeight: number): Section {
  const { route, areEndsHidden, loadBackground } = input;
  return createBlockSection({ min: minHeight, max: MAX_MAP_HEIGHT }, async (height) => {
    const size = { width: CONTENT_WIDTH, height: Math.floor(height) - CAPTION_HEIGHT };
    const { image, fallbackReason } = await loadBackground(route, size);
    const projectedRoute = image
      ? projectRouteInBounds(route, image.bounds, size)
      : projectRoute(route, size, ROUTE_PADDING);
    const imageElement = image
      ? html`<img
          alt=""
          width="${size.width}"
          height="${size.height}"
          src="data:image/jpeg;base64,${image.base64}"
        />`
      : null;

    return html`<div class="map" style="height: ${size.height}px">
        ${imageElement}${renderRoute(projectedRoute, size, areEndsHidden)}
      </div>
      <div class="map-caption note spread">
        ${renderLegend(input)}
        <div>${fallbackReason ? FALLBACK_NOTES[fallbackReason] : null}</div>
      </div>`;
  });
}
