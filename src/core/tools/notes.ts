import { decodeHTML } from 'entities/decode';
import { FilterXSS } from 'xss';

import { fold } from '../fold';
import { parseOptionalText } from '../parsed';
import type { Note } from '../records';

const BODY_LIMIT = 200_000;
const PREVIEW_LENGTH = 140;
const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u', 's', 'strike', 'code', 'span'];
const BLOCK_TAGS = ['p', 'div', 'br', 'h1', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote', 'pre'];

// No attributes, links or images: the editor would run their scripts and load their addresses.
const sanitiser = new FilterXSS({
  allowList: Object.fromEntries([...INLINE_TAGS, ...BLOCK_TAGS].map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
});

export function sanitise(html: string): string {
  return sanitiser.process(html);
}

function visibleText(sanitised: string): string {
  const spaced = sanitised.replace(/<\/?(\w+)[^>]*>/g, (_tag, name: string) =>
    INLINE_TAGS.includes(name) ? '' : ' ',
  );
  return decodeHTML(spaced).replace(/\s+/g, ' ').trim();
}

/** A note as it is stored: sanitised, with what the list and the search need worked out. */
export type IndexedNote = Note & { preview: string; searchText: string };

export function indexNote(note: Note): IndexedNote {
  const bodyHtml = sanitise(note.bodyHtml);
  const text = visibleText(bodyHtml);
  // The cut may fall inside an emoji, whose first half is then dropped.
  const preview = text.slice(0, PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return { ...note, bodyHtml, preview, searchText: fold(`${note.title} ${text}`) };
}

export function isBlank({ title, preview, linkedDate }: IndexedNote): boolean {
  return title.trim() === '' && preview === '' && linkedDate === null;
}

export function faultsOf({ title, bodyHtml }: Note): { title?: string; body?: string } {
  return {
    title: parseOptionalText(title, 'title').error,
    body:
      bodyHtml.length > BODY_LIMIT ? 'This note is too long to save. Split it in two.' : undefined,
  };
}

/** A faulty title or body keeps its last good value, so that the rest is still saved. */
export function withoutFaults(note: Note, lastGood: Note): Note {
  const faults = faultsOf(note);
  return {
    ...note,
    title: (faults.title ? lastGood : note).title,
    bodyHtml: (faults.body ? lastGood : note).bodyHtml,
  };
}
