import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { eraseDatabase, prepareDatabase } from './database';
import * as tables from './schema';
import { createSqlite } from '../../dev/standIns/sqlite';
import { createDatabaseOnDisk } from '../../test/helpers/databaseOnDisk';

const FIRST = ['create table kept (word text)', "insert into kept values ('safe')"];
const valuesOf = (engine, query) => engine.exec(query)[0]?.values.flat() ?? [];

test('the migrations build every column of the schema', async () => {
  const { db, engine } = await createSqlite();

  prepareDatabase(db);

  for (const { name, columns } of Object.values(tables).map(getTableConfig)) {
    const built = valuesOf(engine, `select name from pragma_table_info('${name}')`);
    expect(built.sort()).toEqual(columns.map((column) => column.name).sort());
  }
});

test('only the migrations that a database lacks are run', async () => {
  const { db, engine } = await createSqlite();
  prepareDatabase(db, [FIRST]);

  prepareDatabase(db, [FIRST, ["insert into kept values ('new')"]]);

  expect(valuesOf(engine, 'select word from kept')).toEqual(['safe', 'new']);
});

test('a migration that fails rolls back and says so', async () => {
  const { db, engine } = await createSqlite();

  expect(() => prepareDatabase(db, [FIRST, ['delete from kept', 'not sql']])).toThrow(
    'could not be upgraded',
  );
  expect(valuesOf(engine, 'select word from kept')).toEqual(['safe']);
  expect(valuesOf(engine, 'pragma user_version')).toEqual([1]);
});

test('a database made by a newer version is refused untouched', async () => {
  const { db, engine, bytes } = await createSqlite();
  engine.exec('create table future (word text); pragma user_version = 999');
  const before = bytes();

  expect(() => prepareDatabase(db)).toThrow('saved by a newer version');
  expect(bytes()).toEqual(before);
});

describe('on disk', () => {
  let disk;

  beforeEach(() => {
    disk = createDatabaseOnDisk();
    prepareDatabase(disk.db);
  });
  afterEach(() => disk.remove());

  test('erasing empties the write-ahead log', () => {
    disk.db.insert(tables.holidays).values({ date: '2026-09-18', name: 'Founders’ Day' }).run();
    expect(disk.filesHolding('Founders')).toEqual(['lanyard.db-wal']);

    eraseDatabase(disk.db);

    expect(disk.filesHolding('Founders')).toEqual([]);
  });
});
