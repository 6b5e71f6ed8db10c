// sql.js has no files, so these tests use Node's own SQLite.
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';


import { prepareDatabase } from './database';
import { deleteNote, putNote } from './notes';
import { deleteAllSecrets, putSecrets } from './secrets';
import { noteOn } from '../../dev/sample/tools';

const NOTE = noteOn('2026-09-16', 'Draft', { bodyHtml: '<p>Resignation letter</p>' });

let folder;
let connection;
let db;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'lanyard-'));
  connection = new DatabaseSync(join(folder, 'lanyard.db'));
  db = drizzle({
    prepareSync: (source) => ({
      executeSync(params) {
        const rows = connection.prepare(source).all(...params);
        return { getAllSync: () => rows };
      },
    }),
  });
  prepareDatabase(db);
});

afterEach(() => {
  connection.close();
  rmSync(folder, { recursive: true });
});

function filesHolding(words: string) {
  return readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(words));
}

test('a note’s text is in the database file alone', () => {
  putNote(db, NOTE);

  expect(filesHolding('Resignation')).toEqual(['lanyard.db']);
});

test('a deleted note’s text is in no file', () => {
  putNote(db, NOTE);

  deleteNote(db, NOTE.id);

  expect(filesHolding('Resignation')).toEqual([]);
});

test('text that was edited out of a note is in no file', () => {
  putNote(db, NOTE);

  putNote(db, noteOn('2026-09-16', 'Draft'));

  expect(filesHolding('Resignation')).toEqual([]);
});

test('the labels of erased secrets are in no file', () => {
  putSecrets(db, [{ id: 'one', label: 'Safe deposit box', secureKey: 'secret.0' }]);

  deleteAllSecrets(db);

  expect(filesHolding('Safe deposit box')).toEqual([]);
});

test('deleted text that version 1 left in its write-ahead log goes at launch', () => {
  connection.exec('PRAGMA journal_mode = WAL');
  putNote(db, NOTE);
  deleteNote(db, NOTE.id);
  expect(filesHolding('Resignation')).toEqual(['lanyard.db-wal']);

  prepareDatabase(db);

  expect(filesHolding('Resignation')).toEqual([]);
});
