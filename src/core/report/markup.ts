import { escapeUTF8 } from 'entities/escape';

export type Markup = { source: string };

type Part = Markup | string | number | null | undefined | false | Part[];

function sourceOf(part: Part): string {
  if (part === null || part === undefined || part === false) return '';
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return typeof part === 'object' ? part.source : escapeUTF8(String(part));
}

/** Builds HTML in which every inserted string stays text. Only other markup goes in as it is. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: strings.map((string, index) => string + sourceOf(parts[index])).join('') };
}
