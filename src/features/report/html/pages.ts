import { paginate, type Fragment } from '../pagination';
import { html, type Content, type Markup } from './markup';
import { PAGE_BODY_HEIGHTS } from './pageGeometry';
import type { Section } from './section';
import { STYLESHEET } from './stylesheet';

export type PageHeading = { label: string; title: string; subtitle: Content };

function renderTitleHeader({ label, title, subtitle }: PageHeading): Markup {
  return html`<header class="title-header">
    <div class="label">${label}</div>
    <div class="spread">
      <h1>${title}</h1>
      <div class="brand">Runprint</div>
    </div>
    <div class="subtitle">${subtitle}</div>
  </header>`;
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
export function renderPages(heading: PageHeading, sections: Section[]): Promise<Markup[]> {
  const pages = paginate(sections, PAGE_BODY_HEIGHTS).map(async (fragments, pageIndex) => {
    const header = pageIndex === 0 ? renderTitleHeader(heading) : renderRunningHeader(heading);
    const body = await Promise.all(fragments.map(renderFragment));
    return html`<div class="page">
      ${header}${body}
      <footer>Runprint · ${heading.title}</footer>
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
