import escapeHtml from 'escape-html';

/** HTML source that is safe to insert as it is. */
export type Markup = { readonly source: string };

export type Content = Markup | string | number | false | null | Content[];

function renderContent(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content === 'number') return String(Math.round(content * 100) / 100);
  if (typeof content === 'string') return escapeHtml(content);
  return Array.isArray(content) ? content.map(renderContent).join('') : content.source;
}

/** A template tag that escapes every interpolated string, so that outside text stays text. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = literals[0];
  contents.forEach((content, index) => {
    source += renderContent(content) + literals[index + 1];
  });
  return { source };
}
