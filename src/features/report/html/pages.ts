import { paginate, SECTION_GAP, type Fragment } from '../pagination';
import { html, type Content, type Markup } from './markup';
import { PAGE_BODY_HEIGHTS, TITLE_HEADER_HEIGHT } from './pageGeometry';
import { createBlockSection, type Section } from './section';
import { STYLESHEET } from './stylesheet';

export type PageHeading = { label: string; title: string; subtitle: Content };

export type PageContent = { heading: PageHeading; sections: Section[] };

const BRAND = html`<div class="brand">Runprint</div>`;

/** Includes the space that separates the heading from the run above it. */
const INLINE_HEADING_HEIGHTS = { min: TITLE_HEADER_HEIGHT, max: TITLE_HEADER_HEIGHT + SECTION_GAP };

function renderTitleHeader({ label, title, subtitle }: PageHeading, badge: Content): Markup {
  return html`<header class="title-header">
    <div class="label">${label}</div>
    <div class="spread">
      <h1>${title}</h1>
      ${badge}
    </div>
    <div class="subtitle">${subtitle}</div>
  </header>`;
}

function createHeadingSection(heading: PageHeading): Section {
  return createBlockSection(
    INLINE_HEADING_HEIGHTS,
    () => html`<div class="inline-heading">${renderTitleHeader(heading, null)}</div>`,
  );
}

/** Continues the first content with the others, each under its own heading. */
export function joinContents([first, ...others]: PageContent[]): PageContent {
  const addedSections = others.flatMap(({ heading, sections }) => [
    createHeadingSection(heading),
    ...sections,
  ]);
  return { ...first, sections: [...first.sections, ...addedSections] };
}

function renderRunningHeader({ label, title }: PageHeading): Markup {
  return html`<header class="running-header spread">
    <h2>${title}</h2>
    <div class="label">${label}</div>
  </header>`;
}

async function renderFragment({ section, ...layout }: Fragment<Section>): Promise<Markup> {
  const content = await section.render(layout);
  return html`<section style="height: ${layout.height}px">${content}</section>`;
}

/** Returns one element per page. Page numbers are added to the PDF once the total is known. */
export function renderPages(
  { heading, sections }: PageContent,
  footer = heading.title,
): Promise<Markup[]> {
  const pages = paginate(sections, PAGE_BODY_HEIGHTS).map(async (fragments, pageIndex) => {
    const header =
      pageIndex === 0 ? renderTitleHeader(heading, BRAND) : renderRunningHeader(heading);
    const body = await Promise.all(fragments.map(renderFragment));
    return html`<div class="page">
      ${header}${body}
      <footer>Runprint · ${footer}</footer>
    </div>`;
  });
  return Promise.all(pages);
}

export function renderDocument(pages: Markup[]): string {
  return html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        ${pages}
      </body>
    </html>`.source;
}
