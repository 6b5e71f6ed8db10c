import { decodeHTML } from 'entities/decode';
import { FilterXSS } from 'xss';

import type { Note } from './types';
import { normalizeForSearch } from '../input/normalize';
import { parseOptionalText } from '../input/parsed';

export const BODY_LIMIT = 200_000;
const PREVIEW_LENGTH = 140;
const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u', 's', 'strike', 'code', 'span'];
const BLOCK_TAGS = ['p', 'div', 'br', 'h1', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote', 'pre'];
const TAGS = [...INLINE_TAGS, ...BLOCK_TAGS];
const INLINE_TAG = new RegExp(`</?(?:${INLINE_TAGS.join('|')})>`, 'g');
const BARE_TAG = new RegExp(`</?(?:${TAGS.join('|')})>`, 'g');

// No attributes, links or images: the editor would run their scripts and load their addresses.
const sanitiser = new FilterXSS({
  allowList: Object.fromEntries(TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  // Skips the library's attribute parser, which takes quadratic time on a run of spaces.
  onTag: (tag, _html, { isWhite, isClosing }) =>
    isWhite ? `<${isClosing ? '/' : ''}${tag}>` : undefined,
});

export function sanitise(html: string): string {
  // Text between bare, allowed tags has nothing to remove, and nearly every note is just that.
  const isClean = !/[<>]/.test(html.replace(BARE_TAG, ''));
  return isClean ? html : sanitiser.process(html);
}

/** What the sanitiser writes counts as one character, so a body that fits still does once stored. */
export function fitsBodyLimit(html: string): boolean {
  return html.replace(/&lt;|&gt;|\[removed\]/g, '_').length <= BODY_LIMIT;
}

function visibleText(sanitised: string): string {
  const spaced = sanitised.replace(INLINE_TAG, '').replace(BARE_TAG, ' ');
  return decodeHTML(spaced).replace(/\s+/g, ' ').trim();
}

/** A note as it is stored: sanitised, with what the list and the search need worked out. */
export type IndexedNote = Note & { preview: string; searchText: string };

export function indexNote(note: Note): IndexedNote {
  const bodyHtml = sanitise(note.bodyHtml);
  const text = visibleText(bodyHtml);
  // The cut may fall inside an emoji, whose first half is then dropped.
  const preview = text.slice(0, PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return { ...note, bodyHtml, preview, searchText: normalizeForSearch(`${note.title} ${text}`) };
}

export function isBlank({ title, preview, linkedDate }: IndexedNote): boolean {
  return title.trim() === '' && preview === '' && linkedDate === null;
}

export function validateNote({ title, bodyHtml }: Note): { title?: string; body?: string } {
  return {
    title: parseOptionalText(title, 'title').error,
    body: fitsBodyLimit(bodyHtml) ? undefined : 'This note is too long to save. Split it in two.',
  };
}

/** A faulty title or body keeps its last good value, so that the rest is still saved. */
export function withoutInvalidFields(note: Note, lastGood: Note): Note {
  const errors = validateNote(note);
  return {
    ...note,
    title: (errors.title ? lastGood : note).title,
    bodyHtml: (errors.body ? lastGood : note).bodyHtml,
  };
}
