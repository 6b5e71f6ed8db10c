import * as v from 'valibot';

import { BACKUP_VERSIONS, APP, MAX_BYTES, VERSION, type Backup } from './format';
import { measureJson } from './measure';
import { UserError } from '../input/errors';

const DEEPEST = 32;
// More than 50 MB of real records hold, and few enough to fit in a phone's memory once parsed.
const MOST_VALUES = 3_000_000;

const header = v.object({ app: v.literal(APP), schemaVersion: v.optional(v.unknown()) });

export function notRecognized(cause: string): UserError {
  return new UserError(`File not recognized: ${cause}.`);
}

export function assertImportSize(bytes: number): void {
  if (bytes > MAX_BYTES) throw notRecognized('it is over 50 MB');
}

/** The engine's own messages quote the file, which may hold secrets. */
function orNotJson<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    throw notRecognized('it is not JSON in UTF-8, or it was cut short');
  }
}

function jsonIn(bytes: Uint8Array): unknown {
  if (bytes.length === 0) throw notRecognized('it is empty');
  const text = orNotJson(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));

  const { depth, values } = measureJson(bytes);
  if (depth > DEEPEST) throw notRecognized('it is nested too deeply');
  if (values > MOST_VALUES) throw notRecognized('it holds too many records');
  return orNotJson(() => JSON.parse(text));
}

/** "entries, record 4, date "2026-02-30" is not a date" */
function issueText({ path, input, message, type }: v.BaseIssue<unknown>): string {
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
  if (!v.is(header, json)) throw notRecognized('it is another app’s file');
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > VERSION)
    throw notRecognized('it was made by a newer version of Lanyard');
  const schema = BACKUP_VERSIONS.get(json.schemaVersion);
  if (!schema) throw notRecognized(`its schemaVersion is not 1 or ${VERSION}`);

  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw notRecognized(issueText(result.issues[0]));
  return result.output;
}
