import * as v from 'valibot';

import { Refusal } from '../refusal';
import { APP, backup, MOST_BYTES, VERSION, type Backup } from './format';

const DEEPEST = 32;

export function notRecognized(cause: string): Refusal {
  return new Refusal(`File not recognized: ${cause}.`);
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MOST_BYTES) throw notRecognized('it is over 50 MB');
}

function jsonIn(bytes: Uint8Array): unknown {
  if (bytes.length === 0) throw notRecognized('it is empty');
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // The engine's own message quotes the file, which may hold secrets.
    throw notRecognized('it is not JSON in UTF-8, or it was cut short');
  }
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** "entries, record 4, date "2026-02-30" is not a date" */
function faultText({ path, input, message, type }: v.BaseIssue<unknown>): string {
  const keys = path?.map(({ key }) => (typeof key === 'number' ? `record ${key + 1}` : key)) ?? [];
  const place = keys.join(', ');
  if (input === undefined) return `${place} is missing`;
  if (type === 'object') return `${place} is not a record`;

  const canQuote = typeof input !== 'object' && keys[0] !== 'secrets';
  return canQuote ? `${place} “${String(input).slice(0, 40)}” ${message}` : `${place} ${message}`;
}

/** Checks the whole file, and refuses it with the first fault found. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = jsonIn(bytes);
  if (nestsDeeperThan(DEEPEST, json)) throw notRecognized('it is nested too deeply');
  if (!v.is(v.looseObject({ app: v.literal(APP) }), json))
    throw notRecognized('it is another app’s file');
  if (Number(json.schemaVersion) > VERSION)
    throw notRecognized('it was made by a newer version of Lanyard');
  if (json.schemaVersion !== VERSION) throw notRecognized(`its schemaVersion is not ${VERSION}`);

  const result = v.safeParse(backup, json, { abortEarly: true });
  if (!result.success) throw notRecognized(faultText(result.issues[0]));
  return result.output;
}
