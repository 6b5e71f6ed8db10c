import type { Database } from './database';

/**
 * Builds a prepared query on its first use with a connection. It is for the queries that every tap
 * runs, where writing the SQL costs drizzle more than running it costs SQLite.
 */
export function prepareOnce<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}
