import { openDatabaseSync } from 'expo-sqlite';

import { connectDatabase } from './sqlite';
import { targetFor } from '../db/targets';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function nativeConnection() {
  const statement = {
    executeForRawResultSync: () => ({ getAllSync: () => [['2026-09', 'days', 8]] }),
  };
  const connection = { prepareSync: jest.fn(() => statement) };
  jest.mocked(openDatabaseSync).mockReset().mockReturnValue(connection);
  return connection;
}

test('the file is opened by the first query, where a failure can be shown', () => {
  nativeConnection();
  const db = connectDatabase();
  expect(openDatabaseSync).not.toHaveBeenCalled();

  expect(targetFor(db, '2026-09')).toEqual({ type: 'days', value: 8 });
  expect(openDatabaseSync).toHaveBeenCalledWith('lanyard.db');
});

test('a repeated query reuses its native statement', () => {
  const connection = nativeConnection();
  const db = connectDatabase();

  targetFor(db, '2026-09');
  targetFor(db, '2026-10');

  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});
