/** Markup that is safe to place in a page as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Insert = Html | string | number | false | null | undefined | readonly Insert[];

function render(insert: Insert): string {
  if (insert instanceof Html) return insert.markup;
  if (Array.isArray(insert)) return insert.map(render).join('');
  if (insert === false || insert === null || insert === undefined) return '';
  return String(insert).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template in which every inserted value stays text, unless it is `Html` itself. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Html {
  return new Html(parts.map((part, index) => part + render(inserts[index])).join(''));
}
