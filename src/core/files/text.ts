/** At most `limit` characters, ending in an ellipsis if any were cut. It never splits an emoji. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** A cell or a title, as a message quotes it. */
export function quote(text: string): string {
  return `“${shorten(text, 40).replace(/\s+/g, ' ')}”`;
}
