/** The result of parsing typed text: its value, or a message that says how to fix it. */
export type Parsed<Value> =
  { ok: true; value: Value; error?: never } | { ok: false; value?: never; error: string };

export function valid<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function invalid(error: string): Parsed<never> {
  return { ok: false, error };
}

export function parseWholeNumber(
  text: string,
  range: { min: number; max: number },
  error: string,
): Parsed<number> {
  const value = Number(text);
  const fits = /^\d+$/.test(text.trim()) && value >= range.min && value <= range.max;
  return fits ? valid(value) : invalid(error);
}

/** The most characters in a name, a title or a label. */
export const LINE_LIMIT = 120;

/** Trims the text. Nothing typed is null. */
export function parseOptionalText(
  text: string,
  what: string,
  limit = LINE_LIMIT,
): Parsed<string | null> {
  const trimmed = text.trim();
  return trimmed.length > limit
    ? invalid(`Keep the ${what} to ${limit} characters.`)
    : valid(trimmed || null);
}

export function parseRequiredText(text: string, what: string): Parsed<string> {
  const parsed = parseOptionalText(text, what);
  if (!parsed.ok) return parsed;
  return parsed.value === null ? invalid(`Enter a ${what}.`) : valid(parsed.value);
}
