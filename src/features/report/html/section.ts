import type { FragmentLayout, SectionSize } from '../pagination';
import { html, type Markup } from './markup';

export type Section = SectionSize & {
  render: (layout: FragmentLayout) => Markup | Promise<Markup>;
};

export type HeightRange = { min: number; max: number };

/** A section that stays on one page and takes any height in `heights`. */
export function createBlockSection(
  heights: HeightRange,
  render: (height: number) => Markup | Promise<Markup>,
): Section {
  return {
    rowCount: 1,
    headerHeight: 0,
    minRowHeight: heights.min,
    maxRowHeight: heights.max,
    render: ({ height }) => render(height),
  };
}

export function renderSectionTitle(title: string, note = ''): Markup {
  return html`<div class="section-title spread">
    <h2>${title}</h2>
    <div class="note">${note}</div>
  </div>`;
}

export function createNoticeSection(message: string): Section {
  return createBlockSection({ min: 40, max: 40 }, () => html`<p class="notice">${message}</p>`);
}
